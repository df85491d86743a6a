import { fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { createUser } from '../../testing/backend';
import { launchApp, press, renderApp } from '../../testing/renderApp';

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, getLocales: jest.fn(localization.getLocales) };
});

function setDeviceLocales(...languageTags) {
  jest.mocked(getLocales).mockReturnValue(
    languageTags.map((languageTag) => {
      const [languageCode, regionCode] = languageTag.split('-');
      return { languageTag, languageCode, regionCode };
    }),
  );
}

describe("the device's language", () => {
  it.each([
    ['es-MX', 'Enviarme un código'],
    ['fr-CA', 'Recevoir un code'],
    ['de-AT', 'Code per E-Mail senden'],
    ['it-IT', 'Inviami un codice'],
    ['pt-BR', 'Receber código por e-mail'],
    ['nl-BE', 'Mail me een code'],
    ['pl-PL', 'Wyślij mi kod'],
  ])('is used before sign-in on a %s device', async (languageTag, expectedLabel) => {
    setDeviceLocales(languageTag);

    await renderApp();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('is the first supported entry of the preference list', async () => {
    setDeviceLocales('ja-JP', 'nl-NL', 'en-US');

    await renderApp();

    expect(await screen.findByText('Mail me een code')).toBeOnTheScreen();
  });

  it("labels the iOS decimal pad's button", async () => {
    setDeviceLocales('de-DE');

    await renderApp(await createUser(), '/iou-form');

    expect(await screen.findByLabelText('Betrag')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      'Weiter',
    );
  });

  it('falls back to English when it is unsupported', async () => {
    setDeviceLocales('ja-JP');

    await renderApp();

    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
  });
});

describe('choosing Polish in Account', () => {
  async function choosePolish(testUser) {
    setDeviceLocales('en-PL');
    const device = await renderApp(testUser, '/account');
    await press(/^Language/);
    await press('Polski', 'radio');
    await screen.findByText('Preferencje');
    return device;
  }

  async function createUserWithExpense() {
    const ana = await createUser();
    const group = await ana.createGroup({ placeholderNames: ['Ben'] });
    await ana.addExpense(group, { amountMinor: 2500, currency: 'PLN', date: '2026-03-05' });
    return ana;
  }

  it('formats amounts in Polish', async () => {
    await choosePolish(await createUserWithExpense());

    fireEvent.press(screen.getByText('Grupy'));

    expect(await screen.findByRole('button', { name: /Flat/ })).toHaveTextContent(/12,50 zł/);
  });

  it('formats dates in Polish', async () => {
    await choosePolish(await createUserWithExpense());

    fireEvent.press(screen.getByText('Grupy'));
    await press(/Flat/);

    expect((await screen.findAllByText('marzec 2026'))[0]).toBeOnTheScreen();
  });

  it('names currencies in Polish', async () => {
    await choosePolish(await createUser());

    await press(/^Domyślna waluta/);

    expect((await screen.findAllByText('dolar amerykański'))[0]).toBeOnTheScreen();
  });

  it('selects the few and many plural forms', async () => {
    const ana = await createUser();
    await ana.createGroup({ placeholderNames: ['Ben'] });
    await ana.createGroup({ placeholderNames: ['Ben', 'Cy', 'Di', 'Ed'] });
    await choosePolish(ana);

    fireEvent.press(screen.getByText('Grupy'));

    expect(await screen.findByText(/2 osoby/)).toBeOnTheScreen();
    expect(await screen.findByText(/5 osób/)).toBeOnTheScreen();
  });

  it("overrides the device's language after a restart", async () => {
    const device = await choosePolish(await createUser());
    screen.unmount();

    launchApp(device, '/account');

    expect(await screen.findByText('Preferencje')).toBeOnTheScreen();
  });
});
