// The stand-in's whole stock of words. In a paragraph, PHRASE becomes a few words of the passage.

export const LABEL = 'Sample text from the development model.';

export const FALLBACK_VERSE = {
  reference: 'Psalm 46:1',
  text: 'God is our refuge and strength, a very present help in trouble.',
};

export const OPENINGS: Record<string, string> = {
  introduction:
    'Each of us carried something through the door today. You may have told someone about it, or you may have told no one. You need not put it down before you listen. Bring it with you to these words.',
  point: 'Come closer to the text, and hear what it really says.',
  illustration: 'It may help to see this as well as hear it.',
  application: 'So what becomes of all this when we leave the room?',
  conclusion: 'We came in carrying something. Before we go, hear the words once more.',
};

export const PARAGRAPHS = [
  'Stay a moment with the words PHRASE. We have heard them so often that they slide past us. But someone heard them for the first time, on an ordinary day, with work waiting and trouble at home. Try to hear them as that person did.',
  'Notice where the weight falls: PHRASE. We would have begun with ourselves, with what we have managed and what we have not. The text turns our heads the other way. It asks us to look at God first, and to look for longer than we usually do.',
  'Perhaps you find that hard to take in. You have prayed, and the answer has been slow. Scripture is not embarrassed by that. It was written by people who waited too, and it was in the waiting that they learned to say PHRASE.',
  'These words have neighbours. Read the verses on either side when you are home, and watch how the thought arrives at PHRASE. It is no motto for a wall. It was given to particular people, who needed it as much as we do.',
  'There is a difference between knowing a road on the map and walking it. Many of us could recite PHRASE without a slip. The question is whether we have put our weight on it. That is learned slowly, and mostly on the days we would not have chosen.',
  'Think of the hour of the week when you feel least like a person of faith. It may be the drive to work, or the quiet after the house has gone to bed. Take PHRASE into that hour. Say it aloud if you can. Then do the next plain thing in front of you.',
  'Someone near you needs this as well. You will not have to explain it, or win an argument. Make the call. Carry the meal. Sit down and stay longer than is comfortable. If words are wanted, you have been given some: PHRASE.',
  'We should be careful not to make the text say more than it does. It does not answer every question that we bring. What it says is PHRASE, and it says so without a stammer. We can be honest about the rest because we can be sure of that.',
  'You may be too tired today to resolve anything. Then do not try. The words PHRASE were true before you woke this morning, and they will be true after you fall asleep. They do not rest on the strength of your grip.',
  'Ask what would be missing if PHRASE had never been written. We would be left to guess at God from our circumstances, hopeful in a good week and frightened in a bad one. We are not left to guess. He has spoken, and we can read it again tomorrow.',
  'A child could learn the words PHRASE in a minute. The oldest believer here has not reached the bottom of them. That is how Scripture works. It meets you at the depth where you are standing, and then it invites you one step further in.',
  'This can be turned straight into prayer. Read PHRASE, and stop. Thank God for what it shows of him. Tell him truthfully where you have lived as if it were not so. Then ask him for one thing, by name, for one person.',
  'We do not hear this alone. Look along the row. On the day when you cannot say PHRASE, somebody here will say it for you, and another day you will return the kindness. That is much of what a church is for.',
];

export const HOPEFUL =
  'There is more hope here than we have dared to expect, and it is meant for you.';

export const PROMPTS: Record<string, string> = {
  funeral: '[Add a memory from the family]',
  wedding: '[Add how they met]',
  special: '[Name the occasion]',
};

export const IMAGES = [
  'a porch light left on for someone who is late',
  'a child carried in from the car, still asleep',
  'an anchor doing its work out of sight',
  'bread set on the table before anyone asks',
  'a path worn smooth by those who went ahead',
  'a letter read so often that the folds have split',
  'seed lying in cold ground through the winter',
  'a handrail on a dark flight of stairs',
  'a debt marked paid in another hand',
  'a well that still has water in a dry summer',
  'a name called across a crowded station',
  'a cracked jug, mended and back in daily use',
  'the first grey light at a hospital window',
  'a place kept at the table for one who is away',
  'an old tree that has leaned into many storms',
  'a door that opens before you can knock',
];

/** Takes items in turn, and starts again at the end. */
export function inTurn<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from.');
  return item;
}
