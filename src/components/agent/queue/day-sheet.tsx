import {
  formatCount,
  formatDate,
  formatNaira,
  quoteContribution,
  sumAmounts,
  toLocalDate,
} from '@rumbu/contract';
import { PAYMENT_CHANNEL_LABELS } from '@rumbu/contract/api/agent-contributions';
import { paymentChannelSchema } from '@rumbu/contract/api/system';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { useState, type ReactNode } from 'react';
import { ResultCard } from '@/components/common/result-card';
import { RowList } from '@/components/common/row-list';
import {
  Card,
  ChipGroup,
  DetailList,
  MessageView,
  type Detail,
  type Option,
} from '@/components/ui';
import { useCurrentUser } from '@/contexts/session';
import { useQueueItems } from '@/hooks/use-agent-data';
import { SENT_RETENTION_DAYS } from '@/offline/agent/queue';
import { compareBySequence, type ContributionItem } from '@/offline/agent/queue-items';
import { openQueueItem } from '../navigation';
import { ShareTextButton } from '../share-text-button';
import { ItemRow } from './item-row';
import { ITEM_STATUSES } from './item-status';

const SUMMED_STATES = ['sent', 'queued', 'failed'] as const;

function listDayOptions(): Option<string>[] {
  return Array.from({ length: SENT_RETENTION_DAYS }, (_, daysAgo) => {
    const day = subDays(new Date(), daysAgo);
    return { value: toLocalDate(day), label: daysAgo === 0 ? 'Today' : format(day, 'EEE d') };
  });
}

function summarizeAmounts(
  label: string,
  contributions: readonly ContributionItem[],
): { label: string; value: string } {
  const value = formatNaira(sumAmounts(contributions.map(({ amount }) => amount)));
  return { label: `${label} (${contributions.length})`, value };
}

/** What members paid, fees included, by channel and in all. */
function listCollectedTotals(contributions: readonly ContributionItem[]): Detail[] {
  function formatTotal(items: readonly ContributionItem[]): string | null {
    if (items.length === 0) return null;
    return formatNaira(sumAmounts(items.map(({ amount }) => quoteContribution(amount).total)));
  }
  return [
    ...paymentChannelSchema.options.map((channel) => ({
      label: PAYMENT_CHANNEL_LABELS[channel],
      value: formatTotal(contributions.filter((item) => item.channel === channel)),
    })),
    { label: 'Total with fees', value: formatTotal(contributions), isTotal: true },
  ];
}

export function DaySheet(): ReactNode {
  const agent = useCurrentUser();
  const [date, setDate] = useState(() => toLocalDate(new Date()));
  const day = parseISO(date);
  const items = useQueueItems()
    .filter((item) => item.state !== 'draft' && isSameDay(item.createdAt, day))
    .sort(compareBySequence);
  const contributions = items.filter((item) => item.kind === 'contribution');
  const recorded = summarizeAmounts('Contributions recorded', contributions);
  const totalsByState = SUMMED_STATES.map((state) =>
    summarizeAmounts(
      ITEM_STATUSES[state].label,
      contributions.filter((item) => item.state === state),
    ),
  );
  const collectedTotals = listCollectedTotals(contributions);
  return (
    <RowList
      items={items}
      getGroupTitle={() => formatCount(items.length, 'record')}
      renderRow={(item) => <ItemRow item={item} onSelect={openQueueItem} />}
      header={
        <>
          <ChipGroup label="Day" options={listDayOptions()} value={date} onChange={setDate} />
          {contributions.length > 0 && (
            <>
              <ResultCard headline={recorded} details={totalsByState} />
              <Card>
                <DetailList details={collectedTotals} />
                <ShareTextButton
                  label="Share day sheet"
                  heading={`Rumbu day sheet: ${agent.fullName}, ${formatDate(date)}`}
                  details={[recorded, ...totalsByState, ...collectedTotals]}
                />
              </Card>
            </>
          )}
        </>
      }
      empty={
        <MessageView
          icon="clipboard"
          title="Nothing recorded on this day"
          message="What you record on this phone is added up here, with or without signal."
        />
      }
    />
  );
}
