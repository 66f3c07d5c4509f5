import { fireEvent } from '@testing-library/react-native';
import { fill, openApp, restartApp, screen, tap } from '@/test/app';

async function openTeacher(consent = true) {
  const phone = await openApp({
    hasKey: true,
    settings: { aiConsent: { dictionary: false, teacher: consent, generate: false } },
  });
  await tap(/AI Teacher/);
  await fill({ 'Your question': 'Why bô?' });
  return phone;
}

async function answeredWith(answer: string) {
  const phone = await openTeacher();
  phone.services.ai.mockResolvedValue(JSON.stringify({ answer }));
  await tap('Send');
  return phone;
}

it('keeps the chat over a restart', async () => {
  const phone = await answeredWith('It means **not**.');

  await restartApp(phone);
  await tap(/AI Teacher/);

  expect(screen.getByText('not')).toHaveStyle({ fontWeight: 'bold' });
});

it('keeps the double hyphen of a neutral tone', async () => {
  await answeredWith('lâi--ah');

  expect(screen.getByText('lâi--ah')).toBeOnTheScreen();
});

it('loads no image', async () => {
  await answeredWith('See ![a cat](https://example.com/cat.png)');

  expect(screen.UNSAFE_root.findAll((node) => node.props.source?.uri?.includes('cat'))).toEqual([]);
});

it('opens only an https link', async () => {
  const { services } = await answeredWith(
    '[plain](http://example.com) [call](tel:1) [secure](https://example.com)',
  );
  const openLink = jest.spyOn(services.system, 'openLink');

  for (const name of ['plain', 'call', 'secure']) fireEvent.press(screen.getByText(name));

  expect(openLink.mock.calls).toEqual([['https://example.com']]);
});

it('clears the chat', async () => {
  await answeredWith('Because.');

  await tap('Clear chat', 'Delete');

  expect(screen.queryByText('Why bô?')).toBeNull();
});

it('keeps a failed question for a later retry', async () => {
  const phone = await openTeacher();
  phone.fakeAi.failWith('offline');
  await tap('Send', 'Back', /AI Teacher/);
  phone.fakeAi.failWith(null);

  await tap('Retry');

  expect(await phone.db.column('SELECT role FROM chat_messages')).toEqual(['user', 'model']);
});

it('leaves a declined question in its field', async () => {
  await openTeacher(false);

  await tap('Send', 'Decline');

  expect(screen.getByDisplayValue('Why bô?')).toBeOnTheScreen();
});
