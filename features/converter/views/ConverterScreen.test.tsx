import { fill, openApp, screen, tap } from '@/test/app';

it('converts as the text is typed', async () => {
  await openApp();
  await tap(/Converter/);

  await fill({ 'Text to convert': 'Gua2 beh tsia̍h Google' });

  expect(screen.getByText('Góa beh chia̍h Google')).toBeOnTheScreen();
});

it('copies the result of the chosen direction', async () => {
  const { services } = await openApp();
  const copyText = jest.spyOn(services.system, 'copyText');
  await tap(/Converter/);
  await fill({ 'Text to convert': 'chhù' });

  await tap('POJ to Tâi-lô', 'Copy');

  expect(copyText).toHaveBeenCalledWith('tshù');
});
