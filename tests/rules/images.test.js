import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { ALL_ACTORS, MEMBER_ACTORS, OUTSIDER_ACTORS, setUpRulesTest } from '../support/rules.js';

const IMAGES_PATH = 'projects/alpha/images';
const DATA_URL = 'data:image/webp;base64,AAAA';
const { seedDocuments, getFirestoreAs } = setUpRulesTest();

function buildImage(uploaderId, overrides) {
  return { uploaderId, dataUrl: DATA_URL, createdAt: serverTimestamp(), ...overrides };
}

function getImagesRef(actor) {
  return collection(getFirestoreAs(actor), IMAGES_PATH);
}

function getOwnImageRef(actor) {
  return doc(getImagesRef(actor), actor);
}

beforeAll(() =>
  seedDocuments(
    Object.fromEntries(ALL_ACTORS.map((actor) => [`${IMAGES_PATH}/${actor}`, buildImage(actor)])),
  ),
);

describe.each([
  ['get an image', (actor) => getDoc(getOwnImageRef(actor))],
  ['list images', (actor) => getDocs(getImagesRef(actor))],
])('%s', (operationName, readImages) => {
  test.each(MEMBER_ACTORS)('is allowed for %s', (actor) => assertSucceeds(readImages(actor)));

  test.each(OUTSIDER_ACTORS)('is denied for %s', (actor) => assertFails(readImages(actor)));
});

describe('create an image', () => {
  function createImage(actor, overrides) {
    return addDoc(getImagesRef(actor), buildImage(actor, overrides));
  }

  test.each(['manager', 'engineer'])('is allowed for %s', (actor) =>
    assertSucceeds(createImage(actor)),
  );

  test.each(['stakeholder', ...OUTSIDER_ACTORS])('is denied for %s', (actor) =>
    assertFails(createImage(actor)),
  );

  test.each([
    ['a JPEG', 'data:image/jpeg;base64,AAAA'],
    ['a PNG', 'data:image/png;base64,AAAA'],
    ['950,000 characters', DATA_URL.padEnd(950_000, 'A')],
  ])('is allowed with %s', (description, dataUrl) =>
    assertSucceeds(createImage('engineer', { dataUrl })),
  );

  test.each([
    ['another user as uploaderId', { uploaderId: 'manager' }],
    ['the server’s attachedAt field', { attachedAt: serverTimestamp() }],
    ['a client-chosen createdAt', { createdAt: new Date('2027-01-01') }],
    ['950,001 characters', { dataUrl: DATA_URL.padEnd(950_001, 'A') }],
    ['an empty data URL', { dataUrl: 'data:image/webp;base64,' }],
    ['a remote URL', { dataUrl: 'https://example.com/images/mockup.png' }],
    ['an SVG', { dataUrl: 'data:image/svg+xml;base64,AAAA' }],
    ['a dataUrl that is not a string', { dataUrl: 42 }],
  ])('is denied with %s', (description, overrides) =>
    assertFails(createImage('engineer', overrides)),
  );

  test.each(['uploaderId', 'dataUrl', 'createdAt'])('is denied without %s', (fieldName) => {
    const { [fieldName]: omittedValue, ...fields } = buildImage('engineer');

    return assertFails(addDoc(getImagesRef('engineer'), fields));
  });
});

test.each(ALL_ACTORS)('%s cannot overwrite their own image', (actor) =>
  assertFails(setDoc(getOwnImageRef(actor), buildImage(actor))),
);

test.each(ALL_ACTORS)('%s cannot delete their own image', (actor) =>
  assertFails(deleteDoc(getOwnImageRef(actor))),
);
