// Turns the boarding PIN on, for this ride and those after it.
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { ToggleRow } from '../../components/ToggleRow';
import { useSafetyChoices } from '../../hooks/useSafetyChoices';

export function PinChoice() {
  const { t } = useTranslation();
  const { choices, change } = useSafetyChoices();
  return (
    <Panel>
      <ToggleRow
        title={t('safety.pin')}
        detail={t('safety.pinHint')}
        on={choices?.boardingPin ?? false}
        disabled={!choices}
        onChange={(boardingPin) => change({ boardingPin })}
      />
    </Panel>
  );
}
