// Another saved place starts with its name.
import {
  LIMITS,
  nameField,
  savedPlaceSchema,
  type SavedPlace,
} from '@ohtli/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { DialogShell } from '../../components/DialogShell';
import { Field } from '../../components/Field';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useScreens } from '../../hooks/useScreens';

function NameDialog({
  taken,
  onClose,
}: {
  taken: string[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const screens = useScreens();
  // Saving under a name in use would move that place.
  const unusedName = nameField.refine(
    (name) => !taken.includes(name),
    t('places.nameTaken')
  );
  const form = useCheckedForm(
    savedPlaceSchema.pick({ kind: true }).extend({ name: unusedName }),
    { kind: 'other', name: '' },
    (label) => {
      onClose();
      screens.navigate('SavePlace', label);
    }
  );
  return (
    <DialogShell
      title={t('places.new')}
      actions={[{ label: t('common.continue'), onPress: form.submit }]}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    >
      <Field
        control={form.control}
        name="name"
        label={t('places.name')}
        placeholder={t('places.namePrompt')}
        onSubmitEditing={form.submit}
      />
    </DialogShell>
  );
}

export function AddPlace({ places }: { places: SavedPlace[] }) {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(false);
  const taken = places.map(({ name }) => name).filter(Boolean);
  if (taken.length >= LIMITS.namedPlaces) return null;
  return (
    <>
      <ActionButton
        look="secondary"
        icon="add"
        label={t('places.add')}
        onPress={() => setNaming(true)}
      />
      {naming && <NameDialog taken={taken} onClose={() => setNaming(false)} />}
    </>
  );
}
