import { Fragment } from 'react';
import { createRoot } from 'react-dom/client';

import { MailControls } from './MailControls';
import { PhoneControls } from './PhoneControls';
import { ProgramControls } from './ProgramControls';
import { WatchControls } from './WatchControls';

const root = createRoot(document.getElementById('controls'));

function renderControls() {
  const { preview, performance } = document.querySelector('iframe').contentWindow;
  if (preview) {
    root.render(
      <Fragment key={performance.timeOrigin}>
        <PhoneControls {...preview} />
        <MailControls {...preview} />
        <ProgramControls {...preview} />
        <WatchControls {...preview} />
      </Fragment>,
    );
  }
}

window.addEventListener('previewstart', renderControls);
renderControls();
