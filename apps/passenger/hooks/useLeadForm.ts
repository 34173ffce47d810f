// A company's details, as a form that starts with her own name and e-mail.
import { leadDetails, queryNumber, type Lead } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { profileQuery } from '../api/account';
import { submitCompanyLead } from '../api/support';
import { useCheckedForm } from './useCheckedForm';

const typedLead = leadDetails.extend({
  fleetSize: queryNumber(leadDetails.shape.fleetSize),
});

export function useLeadForm(onSent: (lead: Lead) => void) {
  const { name = '', email } = useQuery(profileQuery).data ?? {};
  return useCheckedForm(
    typedLead,
    {
      companyName: '',
      contactName: name,
      contactEmail: email ?? '',
      fleetSize: '',
    },
    (details) => submitCompanyLead(details).then(onSent)
  );
}
