import { Card, Column, Skeleton } from '@/components/ui';

export function ListSkeleton() {
  return (
    <Column className="gap-4 p-5">
      {[1, 2, 3].map((card) => (
        <Card key={card}>
          <Skeleton />
        </Card>
      ))}
    </Column>
  );
}
