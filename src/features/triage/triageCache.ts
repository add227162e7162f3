/** Shows a triage change in every cached list. Each function is idempotent. */

import type { InfiniteData } from '@tanstack/react-query';

import { queryClient, updatePagedItems, type Schemas } from '@/api';

import { TRIAGE_STATES, type TriageState } from './labels';
import { findCachedTriage, triageKeys } from './queries';

type TriageItem = Schemas['TriageItem'];
type TriagePage = Schemas['TriagePage'];

export interface TriageChange {
  property: Schemas['PropertySummary'];
  /** Null takes the home off the board. */
  state: TriageState | null;
  setId?: string;
  /** Restores a position, for undo. */
  rank?: number;
  at: string;
}

/** The cached pages are merged into one, because an item can move between them. */
function updateList(state: TriageState, updatePage: (page: TriagePage) => TriagePage): void {
  queryClient.setQueryData<InfiniteData<TriagePage>>(triageKeys.getList(state), (data) => {
    const [firstPage] = data?.pages ?? [];
    if (!data || !firstPage) return undefined;
    const page = updatePage({
      counts: firstPage.counts,
      items: data.pages.flatMap(({ items }) => items),
      nextCursor: data.pages.at(-1)?.nextCursor ?? null,
    });
    return { pages: [page], pageParams: data.pageParams.slice(0, 1) };
  });
}

function insertItem(page: TriagePage, state: TriageState, change: TriageChange): TriageItem[] {
  const { items, nextCursor } = page;
  const endRank = (items.at(-1)?.rank ?? 0) + 1;
  const startRank = (items[0]?.rank ?? 0) - 1;
  const rank = change.rank ?? (state === 'viewFirst' ? endRank : startRank);
  // The next page will bring an item that belongs after the cached ones.
  if (nextCursor && rank >= endRank) return items;
  const item = { property: change.property, state, rank, at: change.at };
  return [...items, item].sort((first, second) => first.rank - second.rank);
}

function moveOnBoard(change: TriageChange): void {
  const { property, state } = change;
  const previousState = findCachedTriage(property.id)?.state ?? null;
  if (previousState === state) return;

  for (const listState of TRIAGE_STATES) {
    updateList(listState, (page) => {
      const items =
        listState === state
          ? insertItem(page, state, change)
          : page.items.filter((item) => item.property.id !== property.id);
      return { ...page, items };
    });
  }
}

function updateMapPins({ property, state }: TriageChange): void {
  queryClient.setQueriesData<Schemas['MapView']>(
    { queryKey: ['preference-sets'], predicate: ({ queryKey }) => queryKey.includes('map') },
    (view) =>
      view && {
        ...view,
        pins: view.pins.map((pin) =>
          pin.propertyId === property.id ? { ...pin, triageState: state } : pin,
        ),
      },
  );
}

function updateWorthALook({ property, state }: TriageChange): void {
  queryClient.setQueriesData<Schemas['Discoveries']>(
    {
      queryKey: ['preference-sets'],
      predicate: ({ queryKey }) => queryKey.includes('discoveries'),
    },
    (discoveries) =>
      discoveries && {
        ...discoveries,
        worthALook: discoveries.worthALook.map((item) =>
          item.property.id === property.id ? { ...item, triageState: state } : item,
        ),
      },
  );
}

export function applyTriageChange(change: TriageChange): void {
  const { property, state } = change;
  moveOnBoard(change);
  updateMapPins(change);
  updateWorthALook(change);
  queryClient.setQueryData(triageKeys.getProperty(property.id), { state, rank: null });
  // Other items keep their identity, so that only this home's card renders again.
  updatePagedItems<Schemas['AreaItem']>(['preference-sets'], (items) =>
    items.map((item) =>
      item.property.id === property.id ? { ...item, triageState: state } : item,
    ),
  );
}

/** The listed homes swap ranks among themselves; any other home keeps its position. */
export function applyViewFirstOrder(propertyIds: string[]): void {
  updateList('viewFirst', (page) => {
    const itemsById = new Map(page.items.map((item) => [item.property.id, item]));
    const orderedItems = propertyIds.flatMap((id) => itemsById.get(id) ?? []);
    const listedIds = new Set(propertyIds);
    const items = page.items.map((item) =>
      listedIds.has(item.property.id)
        ? { ...item, ...orderedItems.shift(), rank: item.rank }
        : item,
    );
    return { ...page, items };
  });
}
