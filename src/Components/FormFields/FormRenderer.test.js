import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { createNodePlatform } from '../../../dev/fakes/createNodePlatform';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { reportModalDismissal } from '../../../dev/testing/reportModalDismissal';
import { SAMPLE_SIGNER } from '../../../dev/testing/sampleImages';
import { createSchema } from '../../../dev/testing/formBuilders';
import { createLabelledField as field } from '../../../dev/testing/serviceReportSchema';
import { FIELD_TYPES } from '../../Core/form';
import { browserComponents } from '../../Platform/Browser/browserComponents';
import { FIELD_COMPONENTS } from './fieldComponents';
import FormRenderer from './FormRenderer';

const SIGNATURE = {
  blobId: 'signature',
  mime: 'image/png',
  sizeBytes: 1,
  ...SAMPLE_SIGNER,
};

const renderForm = async (fields, { initialValues = {}, ...props } = {}) => {
  const schema = createSchema(fields);
  const form = { ref: createRef() };
  const Form = () => {
    const [values, setValues] = useState(initialValues);
    form.values = values;
    return (
      <FormRenderer
        ref={form.ref}
        schema={schema}
        values={values}
        onChange={setValues}
        {...props}
      />
    );
  };
  form.platform = createNodePlatform({ components: browserComponents });
  await renderWithProviders(<Form />, { platform: form.platform });
  return form;
};

const validateForm = form => {
  let isValid;
  act(() => {
    isValid = form.ref.current.validate();
  });
  return isValid;
};

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

afterEach(() => jest.restoreAllMocks());

test('every field type has a component', () => {
  expect(Object.keys(FIELD_COMPONENTS).sort()).toEqual(
    Object.keys(FIELD_TYPES).sort(),
  );
});

describe('in a form of 200 fields and 100 conditions, a keystroke', () => {
  const fields = Array.from({ length: 100 }, (_, index) => [
    field(`source_${index}`, 'text', `Source ${index}`, { required: true }),
    field(`detail_${index}`, 'text', `Detail ${index}`, {
      visibleIf: {
        match: 'all',
        comparisons: [
          { fieldId: `source_${index}`, operator: 'notEquals', value: 'skip' },
        ],
      },
    }),
  ]).flat();

  const listRenderedIds = (spy, text) => {
    spy.mockClear();
    fireEvent.changeText(screen.getByLabelText('Source 50'), text);
    return spy.mock.calls.map(([props]) => props.field.id);
  };

  test('re-renders only the edited field', async () => {
    const spy = jest.spyOn(FIELD_COMPONENTS, 'text');
    await renderForm(fields);
    expect(spy).toHaveBeenCalledTimes(200);

    expect(listRenderedIds(spy, 'a')).toEqual(['source_50']);
  });

  test('also renders the field that it makes visible', async () => {
    const spy = jest.spyOn(FIELD_COMPONENTS, 'text');
    await renderForm(fields, { initialValues: { source_50: 'skip' } });

    expect(listRenderedIds(spy, 'ski')).toEqual(['source_50', 'detail_50']);
  });

  test('leaves the other fields with errors alone', async () => {
    const spy = jest.spyOn(FIELD_COMPONENTS, 'text');
    expect(validateForm(await renderForm(fields))).toBe(false);

    expect(listRenderedIds(spy, 'a')).toEqual(['source_50']);
  });
});

describe('errors', () => {
  test('a missing answer is shown only after validation', async () => {
    const form = await renderForm([
      field('site', 'text', 'Site', { required: true }),
    ]);
    expect(screen.queryByText(/needs your attention/)).toBeNull();

    expect(validateForm(form)).toBe(false);

    expect(screen.getByText('1 field needs your attention')).toBeOnTheScreen();
  });

  test('a number out of range is shown when its field loses the focus', async () => {
    await renderForm([field('size', 'number', 'Size', { min: 10, max: 20 })]);
    const input = screen.getByLabelText('Size');

    fireEvent(input, 'focus');
    fireEvent.changeText(input, '1');
    expect(screen.queryByText(/between 10 and 20/)).toBeNull();
    fireEvent(input, 'blur');

    expect(screen.getByText(/between 10 and 20/)).toBeOnTheScreen();
  });

  test('validation turns to the page of the first invalid row', async () => {
    const rows = Array.from({ length: 500 }, (_, index) => ({
      id: `row-${index}`,
      values: { part: index === 344 ? '' : 'Gasket' },
    }));
    const columns = [field('part', 'text', 'Part', { required: true })];
    const form = await renderForm(
      [field('parts', 'table', 'Parts', { columns })],
      {
        initialValues: { parts: rows },
      },
    );

    validateForm(form);

    expect(screen.getByTestId('row-345')).toHaveTextContent(/Part: /);
    expect(screen.getAllByTestId(/^row-/)).toHaveLength(10);
  });
});

describe('a signed form', () => {
  const fields = [
    field('site', 'text', 'Site'),
    field('signature', 'signature', 'Signature'),
  ];
  const initialValues = { site: 'Bakery', signature: SIGNATURE };

  test('keeps its answer and signature if the user declines a change', async () => {
    const form = await renderForm(fields, { initialValues });

    fireEvent.changeText(screen.getByLabelText('Site'), 'Hotel');
    await pressButton('Keep signature');

    expect(form.values).toEqual(initialValues);
  });

  test('loses its signature if the user confirms a change', async () => {
    const form = await renderForm(fields, { initialValues });

    fireEvent.changeText(screen.getByLabelText('Site'), 'Hotel');
    await pressButton('Change and clear');
    await reportModalDismissal();

    expect(form.values).toEqual({ site: 'Hotel' });
  });

  test('opens the row editor only after iOS has dismissed the dialog', async () => {
    const columns = [field('part', 'text', 'Part')];
    const table = field('parts', 'table', 'Parts', { columns });
    await renderForm([...fields, table], { initialValues });

    await pressButton('Add row');
    await pressButton('Change and clear');
    expect(screen.queryByText('New row')).toBeNull();
    await reportModalDismissal();

    expect(screen.getByText('New row')).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  test('for the camera leaves the barcode to be typed', async () => {
    const form = await renderForm([field('serial', 'barcode', 'Serial')]);
    form.platform.components = {
      ...browserComponents,
      CodeScanner: () => null,
    };
    form.platform.controls.isCameraPermitted = false;
    fireEvent.changeText(screen.getByLabelText('Serial'), 'NL-24');

    await pressButton('Scan Serial');

    expect(screen.getByText(/may not use the camera/)).toBeOnTheScreen();
    expect(form.values).toEqual({ serial: 'NL-24' });
  });

  test('for the location links to the settings', async () => {
    const form = await renderForm([field('site', 'location', 'Site')]);
    form.platform.controls.position = null;

    await pressButton('Use current location');
    await pressButton('Open settings');

    expect(form.platform.controls.openedUrls).toEqual(['app-settings:']);
  });
});

test('a prefill requires nothing and leaves out what is captured on site', async () => {
  const form = await renderForm(
    [
      field('site', 'text', 'Site', { required: true }),
      field('photos', 'photo', 'Photos', { required: true }),
    ],
    { mode: 'prefill' },
  );

  expect(validateForm(form)).toBe(true);
  expect(screen.queryByTestId('field-Photos')).toBeNull();
});
