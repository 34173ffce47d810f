// The system's picker: both parts at once on iOS; date, then time on Android.
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useColours } from '../../themes/useColours';
import { clockText, wallClock } from '../../utils/city-time';
import type { WhenPickerProps } from '../when-picker';

export function NativeWhenPicker({
  value,
  firstDay,
  lastDay,
  onChange,
}: WhenPickerProps) {
  const { t, i18n } = useTranslation();
  const { action } = useColours();
  const picker = {
    value,
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };
  const days = { minimumDate: firstDay, maximumDate: lastDay };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        {...days}
        testID="when-picker"
        mode="datetime"
        display="compact"
        locale={`${i18n.language}-MX`}
        accentColor={action}
      />
    );
  }

  const askDateThenTime = () =>
    DateTimePickerAndroid.open({
      ...picker,
      ...days,
      mode: 'date',
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({ ...picker, mode: 'time', value: day }),
    });
  const label = `${wallClock(value, 0).format(t('common.dayFormat'))}, ${clockText(value, 0)}`;
  return (
    <ActionButton
      look="secondary"
      icon="calendar-outline"
      label={label}
      onPress={askDateThenTime}
    />
  );
}
