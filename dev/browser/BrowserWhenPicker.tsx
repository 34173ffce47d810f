// The browser's own date and time input, in place of the phone's picker.
import type { WhenPickerProps } from '@ohtli/passenger/services/when-picker';
import { useTranslation } from 'react-i18next';

const asText = (wallTime: Date) =>
  wallTime.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);

export function BrowserWhenPicker({
  value,
  firstDay,
  lastDay,
  onChange,
}: WhenPickerProps) {
  const { t } = useTranslation();
  return (
    <input
      type="datetime-local"
      className="when-picker"
      aria-label={t('booking.when')}
      defaultValue={asText(value)}
      min={asText(firstDay)}
      max={asText(lastDay)}
      onChange={({ target }) =>
        target.value && onChange(new Date(target.valueAsNumber))
      }
    />
  );
}
