import { formatReferences, type Review } from '@tertius/core/scripture';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorState, Icon, Sheet, Skeleton, Text } from '@/components/ui';
import { useReview, type Finding } from '@/hooks/scripture';
import { ComparedText } from './ComparedText';
import { CopyPassageButton } from './CopyPassageButton';

interface VerifySheetProps {
  finding: Finding;
  open: boolean;
  onClose: () => void;
  /** Takes the finding's text, corrected. Without it the sheet offers to copy the KJV text. */
  onMend?: (text: string) => void;
}

function Explanation({ review, problem }: { review: Review; problem: string | null }) {
  const { t } = useTranslation('scripture', { keyPrefix: 'review' });
  const { quotation, cited, source } = review;
  const reason = source
    ? t(source.exact ? 'exactElsewhere' : 'closeElsewhere', {
        reference: formatReferences(source.references),
      })
    : t(cited ? 'wording' : 'fixByHand');
  // An exact source would only repeat the quotation.
  const comparisons = [source?.exact ? null : source, cited].filter((side) => side !== null);
  return (
    <View className="gap-5">
      <View className="flex-row items-center gap-3 rounded-xl bg-warning-tint p-3">
        <Icon as={TriangleAlert} color="warning" />
        <Text className="flex-1 text-[15px] text-warning">
          {problem ? `${t('problem', { problem })} ${reason}` : reason}
        </Text>
      </View>
      {quotation !== '' && (
        <View className="flex-row flex-wrap gap-5">
          <ComparedText
            side="written"
            label={t('asWritten')}
            parts={comparisons[0]?.quoted ?? [{ text: quotation, differs: false }]}
          />
          {comparisons.map(({ references, kjv }, i) => (
            <ComparedText
              key={i}
              side="kjv"
              label={t('kjv', { reference: formatReferences(references) })}
              parts={kjv}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function VerifySheet({ finding, open, onClose, onMend }: VerifySheetProps) {
  const { t } = useTranslation('scripture');
  const { data: review, isError, refetch } = useReview(finding);
  const { citation, quotation, problem } = finding.check;

  const mends: { label: string; text: string }[] = [];
  if (review?.source?.mended) {
    const { exact, references, mended } = review.source;
    const reference = formatReferences(references);
    mends.push({
      label: t(exact ? 'review.useReference' : 'review.useBoth', { reference }),
      text: mended,
    });
  }
  if (review?.cited?.mended)
    mends.push({ label: t('review.useWording'), text: review.cited.mended });

  function renderActions() {
    if (onMend && mends.length > 0) {
      return (
        <View className="gap-2">
          {mends.map(({ label, text }, index) => (
            <Button
              key={label}
              label={label}
              variant={index === 0 ? 'primary' : 'outline'}
              onPress={() => onMend(text)}
            />
          ))}
        </View>
      );
    }
    const references = (review?.source ?? review?.cited)?.references;
    if (!references) return null;
    const label = t('review.copyPassage', { reference: formatReferences(references) });
    return <CopyPassageButton label={label} references={references} onClose={onClose} />;
  }

  return (
    <Sheet
      wide
      open={open}
      onClose={onClose}
      title={t(quotation ? 'review.quotationTitle' : 'review.referenceTitle')}
      subtitle={finding.text.slice(citation.start, citation.end)}
      footer={renderActions()}
    >
      {review && <Explanation review={review} problem={problem} />}
      {isError && <ErrorState message={t('loadFailed')} onRetry={() => void refetch()} />}
      {!review && !isError && <Skeleton lines={6} />}
    </Sheet>
  );
}
