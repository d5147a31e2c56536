import { describe, expect, test } from 'vitest';
import { editorRows, SOLD_OUT, WHOLE_MENU } from '../../src/services/store/editorRows';
import {
  getEditMarks,
  selectNextEdit,
  findSupersededEdits,
} from '../../src/services/store/editQueue';
import { changedFields } from '../../src/services/core/changedFields';

const section = { edit: { kind: 'addSection', id: 'tacos', name: 'Tacos' } };
const product = { edit: { kind: 'addProduct', id: 'pastor', changes: { sectionId: 'tacos' } } };
const photoOf = id => ({ edit: { kind: 'setPhoto', id, file: {} } });
const change = (id, changes) => ({ edit: { kind: 'updateProduct', id, changes } });
const soldOut = change('flan', { available: false });

describe('the queue of edits', () => {
  test('nothing overtakes an edit that got no answer', () => {
    expect(selectNextEdit([section, product, soldOut], 'text')).toBe(section);
    expect(
      selectNextEdit([{ ...section, isStalled: true }, product, soldOut], 'text'),
    ).toBeUndefined();
  });

  test('a photo waits for its product, and nothing waits for a photo', () => {
    const [first, second] = [photoOf('pastor'), photoOf('flan')];
    expect(selectNextEdit([product, first], 'photos')).toBeUndefined();
    expect(selectNextEdit([second, soldOut], 'text')).toBe(soldOut);
    expect(selectNextEdit([{ ...first, isStalled: true }, second], 'photos')).toBe(second);
  });

  test('a refusal holds back only what builds on it', () => {
    const queue = [
      { ...section, rejection: { message: 'Full' } },
      product,
      photoOf('pastor'),
      change('pastor', { priceCents: 1 }),
      soldOut,
    ];
    expect(selectNextEdit(queue, 'text')).toBe(soldOut);
    expect(selectNextEdit(queue, 'photos')).toBeUndefined();
  });

  test('a new photo, a further move and an archiving outdate what came before', () => {
    const [photo, move] = [photoOf('pastor'), change('pastor', { position: 2 })];
    const further = change('pastor', { position: 1 });
    expect(findSupersededEdits([product, photo, move], photoOf('pastor'))).toEqual([photo]);
    expect(findSupersededEdits([product, photo, move], further)).toEqual([move]);
    expect(findSupersededEdits([move, change('flan', { position: 0 })], further)).toEqual([]);
    expect(
      findSupersededEdits([product, photo, soldOut], {
        edit: { kind: 'archiveProduct', id: 'pastor' },
      }),
    ).toEqual([product, photo]);
  });

  test('a photo offers its retry whenever it cannot be on its way', () => {
    const queue = [product, photoOf('pastor')];
    expect(getEditMarks(queue, true).get('pastor')).toEqual({ text: 'pending', photo: 'sending' });
    expect(getEditMarks(queue, false).get('pastor')).toEqual({ text: 'pending', photo: 'failed' });
    expect(getEditMarks([{ ...queue[1], isStalled: true }], true).get('pastor')).toEqual({
      photo: 'failed',
    });
  });

  test('a form sends only the fields that differ', () => {
    const before = { name: 'Flan', description: 'Casero', hours: { mon: [], tue: [] } };
    const after = { name: 'Flan', description: null, hours: { tue: [], mon: [] } };
    expect(changedFields(before, after)).toEqual({ description: null });
  });
});

describe("the editor's list", () => {
  const sections = [
    {
      id: 'tacos',
      name: 'Tacos',
      products: [
        {
          id: 'pastor',
          name: 'Al pastor',
          description: 'Con piña',
          available: true,
          optionGroups: [],
        },
      ],
    },
    {
      id: 'drinks',
      name: 'Bebidas',
      products: [{ id: 'water', name: 'Agua de piña', available: false, optionGroups: [] }],
    },
  ];
  const keys = view =>
    editorRows(sections, { search: '', filter: WHOLE_MENU, ...view }).map(row => row.key);

  test.each([
    [{}, ['tacos', 'pastor', 'tacos/add', 'drinks', 'water', 'drinks/add']],
    [{ search: 'PINA' }, ['tacos', 'pastor', 'drinks', 'water']],
    [{ search: 'taco de pas' }, ['tacos', 'pastor']],
    [{ filter: SOLD_OUT }, ['drinks', 'water']],
    [{ filter: 'drinks', sorting: 'products' }, ['drinks', 'water']],
    [{ filter: 'drinks', sorting: 'sections' }, ['tacos', 'drinks']],
  ])('with %j shows %j', (view, expected) => {
    expect(keys(view)).toEqual(expected);
  });
});
