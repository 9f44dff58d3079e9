import { useMemo } from 'react';
import { Text as Span } from 'react-native';
import { Text } from '@/components/ui';
import { useSermon } from '@/hooks/library';
import { searchableText } from '@/lib/sermons/deepSearch';
import { excerptOf, fold, hasWord, wordsOf } from '@/lib/sermons/words';

/** Shows why a sermon matched: the searched words, marked, where they occur. */
export function Excerpt({ sermonId, query }: { sermonId: string; query: string }) {
  const { data: doc } = useSermon(sermonId);
  const pieces = useMemo(() => {
    const words = wordsOf(query);
    const excerpt = doc ? excerptOf(searchableText(doc), words) : '';
    return excerpt
      .split(/( )/)
      .map((text) => ({ text, found: words.some((word) => hasWord(fold(text), word)) }));
  }, [doc, query]);

  return (
    <Text variant="meta" numberOfLines={2} className="mt-2 min-h-10">
      {pieces.map(({ text, found }, index) =>
        found ? (
          <Span key={index} className="bg-highlight text-ink">
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
