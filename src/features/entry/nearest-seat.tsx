import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Found } from '@/domain/seat-text/types';
import { labelOf } from '@/domain/seats/label';
import { selectSeats } from '@/domain/seats/select';
import type { SeatQuery } from '@/domain/seats/types';
import { openHouse } from '@/domain/venue/house';
import type { Venue } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { Icon } from '@/ui/icon';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Flow } from '../seat-flow/flow-provider';

function findInAnyLayout(venue: Venue, query: SeatQuery): Found | null {
  for (const layout of venue.layouts) {
    const seats = selectSeats(openHouse(venue, layout), query);
    if (seats) return { layout, seats };
  }
  return null;
}

/** Row lengths are estimates, so a real seat can lie just outside the model. */
export function NearestSeat({ venue, query }: { venue: Venue; query: SeatQuery }) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const { send } = Flow.useActorRef();
  const found = useMemo(() => findInAnyLayout(venue, query), [venue, query]);
  if (!found) return null;
  return (
    <RowGroup>
      <ListRow
        label={t('nearest')}
        caption={labelOf(venue, found.seats, language)}
        leading={<Icon name="pin" />}
        onPress={() => send({ type: 'seats.chosen', found })}
      />
    </RowGroup>
  );
}
