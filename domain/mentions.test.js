import fc from 'fast-check';
import {
  decodeMentions,
  encodeMentions,
  filterMentionCandidates,
  findMentionQuery,
  listMentionedIds,
} from './mentions.js';

const ZOE = { userId: 'zoe', displayName: 'Zoé Test' };
const ZOE_TWO = { userId: 'zoe2', displayName: 'Zoé Test-Two' };
const ANA = { userId: 'ana', displayName: 'Ana Ruiz' };
const MEMBERS = [ANA, ZOE, ZOE_TWO];
const FUZZ_OPTIONS = { seed: 4, numRuns: 300 };

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom('@', ' ', '\n', '(', '\\', '@Zoé Test', '@Ana Ruiz', '-Two'),
    ),
  )
  .map((parts) => parts.join(''));

function filterNames(names, query) {
  const members = names.map((displayName) => ({ displayName }));
  return filterMentionCandidates(members, query).map(({ displayName }) => displayName);
}

describe('filterMentionCandidates', () => {
  test.each(['@zoe', '@Zoé T', 'ZOE', 'test'])('offers both accented names for %s', (query) => {
    expect(filterMentionCandidates(MEMBERS, query)).toEqual([ZOE, ZOE_TWO]);
  });

  test('offers everyone for a bare @', () => {
    expect(filterMentionCandidates(MEMBERS, '@')).toEqual(MEMBERS);
  });

  test('ranks the start of a name above the start of a word, and that above the middle', () => {
    expect(filterNames(['Diana Cole', 'Lee Anand', 'Ana Ruiz'], 'ana')).toEqual([
      'Ana Ruiz',
      'Lee Anand',
      'Diana Cole',
    ]);
  });

  test('matches inside a name that has no spaces', () => {
    expect(filterNames(['山田太郎', 'Ana Ruiz'], '太郎')).toEqual(['山田太郎']);
  });

  test('treats both kinds of apostrophe alike', () => {
    expect(filterNames(["Pat O'Neil"], 'o’n')).toEqual(["Pat O'Neil"]);
  });

  test('offers a member for their own full name, whatever it contains', () => {
    fc.assert(
      fc.property(textArbitrary, (displayName) => {
        expect(filterNames([displayName], `@${displayName}`)).toEqual([displayName]);
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe('findMentionQuery', () => {
  test('returns the text from the @ to the caret', () => {
    expect(findMentionQuery('Hi @Zoé T, please', 9)).toEqual({ startIndex: 3, query: 'Zoé T' });
  });

  test.each(['no mention', 'ana@example', 'meet @ noon', '@ana\nnext line'])(
    'finds none in %j',
    (text) => {
      expect(findMentionQuery(text, text.length)).toBeNull();
    },
  );
});

describe('encodeMentions', () => {
  test('takes the longer of two names that start alike', () => {
    expect(encodeMentions('@Zoé Test-Two hi', { members: MEMBERS })).toBe('<@zoe2> hi');
  });

  test('encodes a name that punctuation follows', () => {
    expect(encodeMentions('Thanks, @Ana Ruiz!', { members: MEMBERS })).toBe('Thanks, <@ana>!');
  });

  test.each(['@Ana Ruizo', '@Zoé Test-Three', 'mail@Ana Ruiz'])('leaves %s as text', (text) => {
    expect(encodeMentions(text, { members: MEMBERS })).toBe(text);
  });

  test('resolves a shared name by the order of selection', () => {
    const namesake = { ...ANA, userId: 'namesake' };
    const people = { members: [ANA, namesake], selectedPeople: [namesake, ANA] };

    expect(encodeMentions('@Ana Ruiz @Ana Ruiz', people)).toBe('<@namesake> <@ana>');
  });

  test('is reversed by decodeMentions', () => {
    const getMember = (id) => MEMBERS.find(({ userId }) => userId === id);
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(decodeMentions(encodeMentions(text, { members: MEMBERS }), getMember)).toBe(text);
      }),
      FUZZ_OPTIONS,
    );
  });
});

test('listMentionedIds lists each user once', () => {
  expect(listMentionedIds('<@ana> <@zoe> <@ana>')).toEqual(['ana', 'zoe']);
});
