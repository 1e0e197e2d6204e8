import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { showErrorToast } from '../overlays/toast';
import { InlineBanner } from '../status/InlineBanner';
import type { AudioSubmission } from './useAudioSubmission';
import type { VoiceRecorder } from './useVoiceRecorder';

type Props = { voiceRecorder: VoiceRecorder };

function RetainedAudioNotice({
  submission,
}: {
  submission: AudioSubmission;
}): ReactElement {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <View>
      <InlineBanner
        tone="danger"
        message={`Your recording isn’t sent yet. ${submission.errorMessage}`}
        action={{ label: 'Retry', onPress: submission.retrySubmission }}
      />
      <Button
        label="Delete recording"
        variant="text"
        shape="pill"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <Dialog
          title="Delete this recording?"
          message="What you said will be lost."
          confirmLabel="Delete"
          isDestructive
          onConfirm={submission.deleteRetainedAudio}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

/** Says why the MicButton is hidden. Renders nothing while it is available. */
export function MicUnavailableNotice({
  voiceRecorder,
}: Props): ReactElement | null {
  const { systemSettings } = useDevice();
  const { isAvailable, submission } = voiceRecorder;
  if (isAvailable) {
    return null;
  }
  if (submission.errorMessage !== null) {
    return <RetainedAudioNotice submission={submission} />;
  }
  return (
    <InlineBanner
      tone="neutral"
      icon="mic-off-outline"
      message="The microphone is off, so type instead."
      action={{
        label: 'Settings',
        onPress: () => systemSettings.openAppSettings().catch(showErrorToast),
      }}
    />
  );
}
