import { useState } from 'react';
import { useCovered } from '../../components/index.js';
import { useLiveQuery } from '../../hooks/index.js';

const FIRST_PAGE = 30;

async function read({ participants }, list, search, limit) {
  if (list !== 'search') return participants[list](limit);
  return { rows: await participants.search(search, limit) };
}

/** `list` is 'worklist', 'suspected' or 'search'. `rows` is undefined until that list is read. */
export function usePeople(list, search) {
  const name = `${list} ${search}`;
  const [grown, setGrown] = useState({});
  const limit = grown.name === name ? grown.limit : FIRST_PAGE;
  // An unlock may be on another day, which has another worklist.
  const covered = useCovered();

  const { data, error, loading } = useLiveQuery(
    async phone => ({ list, ...(await read(phone, list, search, limit)) }),
    [list, search, limit, covered],
  );
  const { rows, total } = data?.list === list ? data : {};
  return {
    rows,
    total,
    error,
    loading,
    // The list is read again from its top, so doubling keeps the whole cost linear.
    loadMore() {
      if (!loading && rows?.length >= limit)
        setGrown({ name, limit: limit * 2 });
    },
  };
}
