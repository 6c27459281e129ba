import { dateOfDay } from '@contract/days';
import { memo, type ReactElement } from 'react';

import { Pill } from '@/components/ui/pill';
import { Row } from '@/components/ui/row';
import { GroupHeading, GroupSlice } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { EntryRow } from '@/features/entries/entry-row';
import { useLeaveOut } from '@/features/entries/use-leave-out';
import { LEFT_OUT_REASONS, showStretch } from '@/features/forecast/forecast-words';
import { localDay } from '@/lib/local-time';
import { showPriceGap } from '@/lib/money';
import { showDate, showGallons, showMonth } from '@/lib/wording';
import type { LedgerEntry } from '@/tank/ledger';

import type { History } from './select-history';

type RowProps = { history: History; entry: LedgerEntry };

type Props = RowProps & {
  above: LedgerEntry | undefined;
  below: LedgerEntry | undefined;
  showsUse: boolean;
};

/** One row's share of its month's card, under the month's name if it is the first. */
export const HistoryRow = memo(function HistoryRow(props: Props): ReactElement {
  const { history, entry, above, below, showsUse } = props;
  const { zone } = history.moment;
  const monthOf = (each?: LedgerEntry) => each && dateOfDay(localDay(each.at, zone)).slice(0, 7);
  const month = monthOf(entry);
  const first = month !== monthOf(above);
  const Content = showsUse ? UseRow : MarkedEntry;
  return (
    <>
      {first && <GroupHeading label={showMonth(localDay(entry.at, zone))} />}
      <GroupSlice first={first} last={month !== monthOf(below)}>
        <Content history={history} entry={entry} />
      </GroupSlice>
    </>
  );
});

function MarkedEntry({ history, entry }: RowProps) {
  const { tank, moment } = history;
  const change = history.changes.get(entry.id);
  const span = history.spanEndingAt(entry);
  const reason = span && history.whyLeftOut(span);
  const marks = [
    change !== undefined && <PriceChange key="price" change={change} />,
    reason && (
      <Text
        key="span"
        variant="small"
        ink="warning"
      >{`${LEFT_OUT_REASONS[reason]}. The forecast skips the use since ${showDate(span.from, moment)}.`}</Text>
    ),
  ].filter(Boolean);
  return <EntryRow entry={entry} tank={tank} moment={moment} footer={marks.length > 0 && marks} />;
}

function PriceChange({ change }: { change: string }) {
  if (Number(change) === 0) return <Pill label="Same price as last time" />;
  const isDown = Number(change) < 0;
  return (
    <Pill
      tone={isDown ? 'good' : 'secondary'}
      icon={isDown ? 'arrow-down' : 'arrow-up'}
      label={`${showPriceGap(change)} from last price`}
    />
  );
}

/** The use up to an entry, with the switch that keeps it in the forecast. */
function UseRow({ history, entry }: RowProps) {
  const { leaveOut, putBack } = useLeaveOut(history.tank.id);
  const span = history.spanEndingAt(entry);
  if (!span) return null;
  const reason = history.whyLeftOut(span);
  const row = {
    title: showStretch(span, history.moment),
    detail: `${showGallons(Math.abs(span.usedGal))} ${span.usedGal < 0 ? 'too much' : 'used'}`,
    footer: reason && <Pill tone="warning" label={LEFT_OUT_REASONS[reason]} />,
  };
  if (reason === 'negative' || reason === 'odd') return <Row {...row} />;
  return (
    <SwitchRow {...row} on={!reason} onChange={(on) => (on ? putBack(span) : leaveOut(span))} />
  );
}
