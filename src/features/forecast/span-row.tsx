import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/pill';
import { Row } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLeaveOut } from '@/features/entries/use-leave-out';
import { showGallons } from '@/lib/wording';
import { useAppSelector } from '@/store/hooks';
import { selectMoment } from '@/store/tank-selectors';
import type { ForecastSpan } from '@/tank/forecast-types';

import { LEFT_OUT_REASONS, showStretch } from './forecast-words';

type Props = {
  tankId: string;
  span: Pick<ForecastSpan, 'from' | 'to' | 'gallons' | 'leftOut' | 'omissionIds'>;
  /** Follows the gallons used. */
  more?: string;
};

/** The use between two known levels, with a switch if it is the user's to leave out or put back. */
export function SpanRow({ tankId, span, more = '' }: Props): ReactElement {
  const moment = useAppSelector(selectMoment);
  const { leaveOut, putBack } = useLeaveOut(tankId);
  const { leftOut, gallons } = span;
  const row = {
    title: showStretch(span, moment),
    detail:
      gallons < 0 ? `${showGallons(-gallons)} too much` : `${showGallons(gallons)} used${more}`,
    footer: leftOut && <Pill tone="warning" label={LEFT_OUT_REASONS[leftOut]} />,
  };
  if (leftOut === 'negative' || leftOut === 'odd') return <Row {...row} />;
  return (
    <SwitchRow {...row} on={!leftOut} onChange={(on) => (on ? putBack(span) : leaveOut(span))} />
  );
}
