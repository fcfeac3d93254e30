import { captureScreen } from './captureScreen';

captureScreen('dashboard-longHistory', '/?scenario=longHistory');
captureScreen('trips-longHistory', '/trips?scenario=longHistory');
captureScreen('mistakes-longHistory', '/mistakes?scenario=longHistory');
captureScreen('evidence-longHistory', '/requirements/cleanRecord?scenario=longHistory');
