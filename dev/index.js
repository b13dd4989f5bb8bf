import React from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import ControlPanel from './preview/panel/ControlPanel';
import PhoneFrame from './preview/PhoneFrame';

// Matches the media query in preview.css.
const WIDE_WINDOW = window.matchMedia('(min-width: 860px)');

async function startPreview() {
  const adapters = await createPreviewAdapters();
  // For browser tests and the console.
  window.fakes = adapters;
  createRoot(document.getElementById('app')).render(
    <PhoneFrame>
      <App adapters={adapters} />
    </PhoneFrame>,
  );

  const panelRoot = createRoot(document.getElementById('panel'));
  const renderPanel = () =>
    panelRoot.render(
      WIDE_WINDOW.matches && <ControlPanel adapters={adapters} />,
    );
  WIDE_WINDOW.addEventListener('change', renderPanel);
  renderPanel();
}

startPreview();
