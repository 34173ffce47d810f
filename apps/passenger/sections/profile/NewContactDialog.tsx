// Adds an emergency contact.
import { contactDetails } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { addContact } from '../../api/account';
import { DialogShell } from '../../components/DialogShell';
import { Field } from '../../components/Field';
import { useCheckedForm } from '../../hooks/useCheckedForm';

export function NewContactDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useCheckedForm(
    contactDetails,
    { name: '', phone: '' },
    (contact) => addContact(contact).then(onClose)
  );
  return (
    <DialogShell
      title={t('profile.newContact')}
      failure={form.failure}
      actions={[
        { label: t('common.save'), busy: form.busy, onPress: form.submit },
      ]}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    >
      <Field
        control={form.control}
        name="name"
        label={t('profile.contactName')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <Field
        control={form.control}
        name="phone"
        label={t('profile.contactPhone')}
        inputMode="tel"
        onSubmitEditing={form.submit}
      />
    </DialogShell>
  );
}
