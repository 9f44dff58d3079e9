import type { SermonDoc } from '../schemas';
import { liveSections } from '../sermon';

export function liveIds(doc: SermonDoc): string[] {
  return liveSections(doc).map((section) => section.id);
}

/** Follows `order`, and puts each id that only `others` has behind the id that it follows there. */
export function weave(order: string[], others: string[]): string[] {
  const woven = [...new Set(order)];
  let previous = -1;
  for (const id of others) {
    if (!woven.includes(id)) woven.splice(previous + 1, 0, id);
    previous = woven.indexOf(id);
  }
  return woven;
}

/** Renumbers the live sections. Those that `order` leaves out stay beside their neighbours. */
export function reorder(doc: SermonDoc, order: string[]): SermonDoc {
  const live = liveIds(doc);
  const ids = weave(
    order.filter((id) => live.includes(id)),
    live,
  );
  const place = <Row extends { position: number }>(row: Row, sectionId: string): Row => {
    const position = ids.indexOf(sectionId);
    return position === -1 || position === row.position ? row : { ...row, position };
  };
  return {
    sermon: doc.sermon,
    sections: doc.sections.map((section) => place(section, section.id)),
    outline: doc.outline.map((item) => place(item, item.sectionId)),
  };
}
