import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import useActiveCompany from '../useActiveCompany.js';
import usePagedQuery from '../usePagedQuery.js';

const TYPING_PAUSE_MS = 200;

/** A paged search within the active company. The first letter searches at once, and the rest at a pause in typing. */
export default function useCompanySearch(name, readPage) {
  const { company, ...companyQuery } = useActiveCompany();
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed, TYPING_PAUSE_MS, { leading: true });
  const companyId = company?.id;
  const results = usePagedQuery(
    [name, companyId, query],
    (services, cursor) => readPage(services, { companyId, query, cursor }),
    {
      enabled: Boolean(company),
    },
  );
  return { ...results, ...(!company && companyQuery), company, typed, setTyped };
}
