import type { Person } from './person';
import { formatPersonName, getInitials } from './personName';
import { foldText } from './text';

const NAME_PREFIX_PATTERN = /^(dr|miss|mr|mrs|ms|mx|prof|the)$/i;

/** Returns the shortest of "Ben", "Ben F." and the full name that is unique among `people`. */
export function getShortName(person: Person, people: Person[]): string {
  const firstName = getFirstName(person);
  if (!isGivenName(firstName)) {
    return formatPersonName(person);
  }
  const foldedFirstName = foldText(firstName);
  const namesakes = people.filter(
    (other) => other.id !== person.id && foldText(getFirstName(other)) === foldedFirstName,
  );
  if (namesakes.length === 0) {
    return firstName;
  }
  const lastInitial = getLastInitial(person);
  const isInitialUnique =
    lastInitial !== '' && namesakes.every((other) => getLastInitial(other) !== lastInitial);
  return isInitialUnique ? `${firstName} ${lastInitial}.` : formatPersonName(person);
}

function getFirstName({ displayName }: Person): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** False for the first word of "🌻 Grandma", "+1 555 0199", "Dr. Lee", "Lee, Ana" or "Mr Lee". */
function isGivenName(word: string): boolean {
  return /\p{L}/u.test(word) && !/[.,]$/.test(word) && !NAME_PREFIX_PATTERN.test(word);
}

/** Returns an empty string for a name of one word. */
function getLastInitial({ displayName }: Person): string {
  return getInitials(displayName.split(' ').slice(1).at(-1) ?? '');
}
