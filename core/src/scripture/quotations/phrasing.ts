import { VERSION } from '../plainText';

/** The turns of phrase that tie a quotation to a citation. Each is tested on the text between them. */

const SPEAKER = String.raw`(?:it|which|we|you|Jesus(?: Christ)?|Christ|God|(?:St\.? |the apostle )?(?:Paul|Peter|John|James)|David|Moses|Solomon|Isaiah|Jeremiah|Scripture|(?:the|our) (?:Lord(?: Jesus)?|Saviou?r|Bible|Word|text|verse|apostle|prophet|psalmist|writer|(?:Holy )?Spirit))`;
const SAYS = String.raw`(?:says?|saith|said|reads?|writes|wrote|is written|are told|tells|told|declares?|declared|states|asks|adds|promises|promised|warns|commands|teaches|reminds|assures|answers|proclaims|records|continues|begins|opens|ends|concludes|cries|prays|exclaims|exhorts|urges|affirms|testifies|puts it|goes on|(?:is|makes(?: it)?) (?:clear|plain))`;
const MANNER = String.raw`(?: (?:us|you|them|to (?:us|say)|this(?: way)?|like this|these words|with|so|it|that|\w+ly|again|best|well)){0,3}`;
const LABEL = String.raw`(?:[ ,(]*${VERSION})?`;
const CLOSING = String.raw`^[\s"”“'’».,;:!?…]*`;
const OPENING = String.raw`[\s,:>"“„'‘«-]*$`;

const pattern = (source: string) => new RegExp(source, 'i');

/** “…” (John 3:16) */
export const BRACKET_AFTER = pattern(String.raw`${CLOSING}(?:>\s*)*[([] *(?:${VERSION},? )?$`);
/** “…” — John 3:16, or with no dash. It counts when `ENDS_CITATION` follows. */
export const BESIDE_AFTER = pattern(String.raw`${CLOSING}(?:>\s*)*(?:[~-]+ *)?$`);
export const ENDS_CITATION = pattern(
  String.raw`^${LABEL}[ )]*(?:$|[\n.;”]|"(?!\w)|-+ *[^\s"“-]|, (?:and|a|the)\b)`,
);
/** “…,” says Paul in Romans 8:28 */
export const CREDIT_AFTER = pattern(
  String.raw`^[ "”'’»,-]*(?:as |so )?(?:${SPEAKER} ${SAYS}${MANNER} (?:in|at)|(?!read )${SAYS}(?: ${SPEAKER} in)?|according to) +$|${CLOSING}(?:(?:he|${SPEAKER}) ${SAYS}${MANNER}|${SAYS} ${SPEAKER})[ .]*\($`,
);
/** “….” Those words come from Romans 8:28. It counts when `ENDS_CITATION` follows. */
export const NAMES_SOURCE = pattern(
  String.raw`${CLOSING}(?:that|this|these|those)(?: (?:verse|words|promise|text))?(?:['’]s| is| are| comes?)(?: found| written)?(?: in| from)? +$`,
);
/** “…,” Romans 8:28 tells us. Tested on what follows the citation. */
export const SAYS_NEXT = pattern(String.raw`^ +${SAYS}(?: us)?(?:\.|, *["“])`);

/** John 3:16 says, “…”; In John 3:16 we read: “…” */
export const CREDIT_BEFORE = pattern(
  String.raw`^\.?${LABEL}[ ,)\]]*(?:(?:(?:where|when|and|as|because|for) )?${SPEAKER} )?(?:(?:\w+ly|also|himself) )?${SAYS}${MANNER}${OPENING}`,
);
/** What does John 3:16 say? “…” */
export const ASKS_FOR_WORDING = pattern(String.raw`^ +(?:say|tell us)\?${OPENING}`);
/** We are told in John 3:16 that “…”. Tested on the text before the citation. */
export const SAYS_IN = pattern(String.raw`\b${SPEAKER} ${SAYS}${MANNER} in +$`);
/** A hymn based on Psalm 23 begins, “…”. Tested on the text before the citation. */
export const COMMENTS_ON =
  /\b(?:(?:based|comment\w+|writing|sermon|hymn|song|book|notes?) (?:up)?on|objects? to) +$/i;
/** John 3:16: “…” */
export const BESIDE_BEFORE = pattern(String.raw`^(?![)\]] +["“'‘])${LABEL}[)\]]?${OPENING}`);
/** In John 14:6 he tells Thomas, “…”; Romans 8:28 gives us this promise: “…” */
export const REPORTS = pattern(
  String.raw`^,? (?:he|${SPEAKER}) (?:\w+ly )?(?!said|told)${SAYS}\b|\b(?:promise|words|verse|text|command|warning|assurance|invitation)[,:]${OPENING}|: *\n${OPENING}`,
);
/** Paul says, in effect, “…” */
export const PARAPHRASES =
  /\b(?:in effect|in other words|as if|as though|as it were|essentially|basically|paraphras\w+|is saying|not say)\b/i;
/** Our text is Romans 8:28. Tested on what comes before the citation. */
export const NAMES_THE_READING =
  /\b(?:(?:text|reading|passage|lesson)\b[^.]{0,30} (?:is|from|in)|hear|listen to) +$/i;
/** Any other words that lead into a quotation. */
export const LEADS_IN = pattern(String.raw`(?:[,:]|\b${SAYS}${MANNER})${OPENING}`);

/** “…” and “…”; “…,” he says, “…” */
export const JOINS_QUOTATIONS = pattern(
  String.raw`^[ "”'’»,;.…]*(?:and(?: again| then| also)?|or|(?:he|${SPEAKER}) ${SAYS}|${SAYS} (?:${SPEAKER}|\w+)|…|\.\.\.)[ ,.:"“'‘«]*$`,
);

export const SENTENCE_BREAK = /(?<!\b(?:St|Dr|Mr|Mrs|cf|viz))[.!?]["”'’)]* +["“'‘(]?[A-Z1-3]|\n/;
export const PARAGRAPH_BREAK = /\n *(?:\n|[+-] |\d+\. )/;
export const KJV_DICTION =
  /\b(?:thou|thee|thy|thine|ye|unto|hath|saith|shalt|verily|(?!Elizab|Nazar|Kenn|Macb)[a-z]{2,20}[^\Wie]eth)\b/i;

/** What closes a citation: the translation's name and the bracket. */
export const CITATION_CLOSE = new RegExp(
  String.raw`^(?:,? ?\(?${VERSION}(?![a-zA-Z]))?(?:\.?[)\]])?`,
);
