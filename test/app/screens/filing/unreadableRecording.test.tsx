import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from '../../support/renderApp';
import { recordAudio, tapMic } from '../../support/voiceHelpers';

test('Filing Result offers no Retry for a recording that was cut off', async () => {
  const testSession = await renderApp();
  const { recorder } = testSession.device;
  await tapMic();
  await recordAudio(testSession.device);
  recorder.fileNames.clear();
  recorder.stopRecording.mockReturnValueOnce(new Promise(() => {}));
  await restartApp(testSession);

  await pressButton(/^Voice note/);

  expect(screen.getByText('Not filed yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
