// What a ticket is about.
import { TICKET_TOPICS, type TicketTopic } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleChoice } from '../../components/Capsule';
import { FieldFault } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';

interface Props {
  value?: TicketTopic;
  missing: boolean;
  onChange: (topic: TicketTopic) => void;
}

export function TopicChoice({ value, missing, onChange }: Props) {
  const { t } = useTranslation();
  const options = TICKET_TOPICS.map((topic) => ({
    value: topic,
    label: t(`support.topics.${topic}`),
  }));
  return (
    <View className="gap-2">
      <Txt kind="small" aria-hidden>
        {t('support.topic')}
      </Txt>
      <CapsuleChoice
        label={t('support.topic')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {missing && <FieldFault message={t('support.pickTopic')} />}
      {value === 'safety' && (
        <Notice look="warning" icon="call" text={t('support.inDanger')} />
      )}
    </View>
  );
}
