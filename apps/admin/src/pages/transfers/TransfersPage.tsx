// Bank statements, the deposits that need a person, and what is yet to be paid.
import { useTranslation } from 'react-i18next';
import { FilterBar, Finder } from '../../components/FilterBar';
import { useAddressChoice, useAddressText } from '../../hooks/useAddress';
import { PageTop } from '../../layout/PageParts';
import { FoundDues } from './FoundDues';
import { StatementUpload } from './StatementUpload';
import { WaitingDeposits } from './WaitingDeposits';

export function TransfersPage() {
  const { t } = useTranslation();
  const tabs = useAddressChoice('part', ['waiting', 'dues']);
  const [q, search] = useAddressText('q');
  const showsDues = tabs.chosen === 'dues';
  return (
    <>
      <PageTop title={t('nav.transfers')} about={t('transfers.about')} />
      <StatementUpload />
      <FilterBar {...tabs} labelOf={(part) => t(`transfers.parts.${part}`)}>
        {showsDues && (
          <Finder
            label={t('transfers.searchDues')}
            text={q}
            onSearch={search}
          />
        )}
      </FilterBar>
      {showsDues ? <FoundDues q={q} /> : <WaitingDeposits />}
    </>
  );
}
