// "¿Todo bien?", over whichever screen she is on. It is no dialog, since iOS
// won't show one while another is open.
import type { CheckInReason } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { answerAllWell } from '../../api/safety';
import { ActionButton } from '../../components/ActionButton';
import { FailureNotice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import { useEmergency } from '../../hooks/useEmergency';
import { useIsOffline } from '../../store/connection';
import { raised } from '../../themes/shadow';
import { failureText } from '../../utils/failures';

interface Props {
  tripId: string;
  reason: CheckInReason;
}

export function CheckInCard({ tripId, reason }: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const callForHelp = useEmergency(tripId);
  const answer = useMutation({ mutationFn: answerAllWell });
  const offline = useIsOffline();
  const [putAside, setPutAside] = useState(false);

  const question = t('safety.allWell');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  }, [question]);

  // She can't answer with no connection, so it waits until there is one.
  if (offline && putAside) return null;
  return (
    <View
      role="alertdialog"
      aria-label={question}
      style={[raised, { top: top + 12 }]}
      className="absolute inset-x-3 gap-2 rounded-card border-2 border-warning bg-card p-4"
    >
      <Txt kind="heading">{question}</Txt>
      <Txt kind="secondary">{t(`safety.because.${reason}`)}</Txt>
      <FailureNotice text={answer.error && failureText(answer.error)} />
      <ActionButton
        label={t('safety.yesAllWell')}
        busy={answer.isPending}
        onPress={() => answer.mutate(tripId)}
      />
      <ActionButton
        look="danger"
        label={t('safety.needHelp')}
        onPress={callForHelp}
      />
      {offline && (
        <ActionButton
          look="link"
          label={t('common.notNow')}
          onPress={() => setPutAside(true)}
        />
      )}
    </View>
  );
}
