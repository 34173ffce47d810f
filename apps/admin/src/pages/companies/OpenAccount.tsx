// Opens a company's account, and goes to it.
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { LineField } from '../../components/form/fields';
import { FormButton } from '../../components/form/FormButton';
import type { PressLook } from '../../components/Press';

export function OpenAccount({
  name = '',
  ...look
}: PressLook & { name?: string }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <FormButton
      {...look}
      endpoint="addCompany"
      values={{ name }}
      label={t('companies.add')}
      onDone={({ id }) => navigate(`/companies/${id}`)}
    >
      <LineField
        name="name"
        label={t('common.name')}
        hint={t('companies.nameHint')}
      />
    </FormButton>
  );
}
