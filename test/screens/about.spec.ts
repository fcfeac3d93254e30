import { pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

captureScreen('about-section', '/you?scenario=counting');
captureScreen('share-app', '/you?scenario=counting', (page) => pressButton(page, 'Share Passweg'));
captureScreen('about', '/about?scenario=counting');
captureScreen('privacy', '/privacy?scenario=counting');
