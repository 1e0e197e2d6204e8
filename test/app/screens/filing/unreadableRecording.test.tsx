import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from '../../../support/renderApp';
import { recordAudio, tapMic } from '../../../support/voiceHelpers';

describe('Filing Result for a recording that was cut off', () => {
  beforeEach(async () => {
    const testSession = await renderApp();
    const { recorder } = testSession.device;
    await tapMic();
    await recordAudio(testSession.device);
    recorder.fileNames.clear();
    recorder.stopRecording.mockReturnValueOnce(new Promise(() => {}));
    await restartApp(testSession);
    await pressButton(/^Voice note/);
  });

  test('does not call the recording safe', () => {
    expect(screen.getByText('Not filed yet')).toBeOnTheScreen();
    expect(screen.queryByText(/is safe/)).toBeNull();
  });

  test('offers no Retry', () => {
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
