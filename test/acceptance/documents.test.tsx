import { screen } from '@testing-library/react-native';
import { SAMPLE_IMAGE } from '../../dev/scenarios/sampleFiles';
import {
  openRequirement,
  pickFile,
  renderRequirement,
  restoreFromBackup,
} from '../documentActions';
import { enterDate, openTab, pressButton } from '../userActions';

describe('check 9: a photo attached to written language, expiring in 20 days', () => {
  let services;

  beforeEach(async () => {
    services = await renderRequirement('Writing, A2');
    await pickFile(services, SAMPLE_IMAGE, 'Photos');
    await enterDate('Valid until', '2027-01-29');
    await pressButton('Save');
    await pressButton('Mark as met');
  });

  test('is listed under Upcoming', async () => {
    await pressButton('Back');
    await openTab('Dashboard');
    expect(
      screen.getByRole('button', { name: 'Course confirmation.png expires' }),
    ).toHaveTextContent(/Writing · in 20 days/);
  });

  test('is absent after a restore from backup', async () => {
    await restoreFromBackup(services);
    await pressButton('Got it');
    await openRequirement('Writing, A2');
    expect(screen.getByText('Nothing attached yet')).toBeOnTheScreen();
  });
});
