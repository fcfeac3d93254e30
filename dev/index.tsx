import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './standIns/createPreviewServices';
import { previewComponents } from './standIns/previewComponents';

const services = createPreviewServices();

function Preview() {
  return (
    <PhoneFrame>
      <App services={services} nativeComponents={previewComponents} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
