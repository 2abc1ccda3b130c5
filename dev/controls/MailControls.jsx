import { useEffect, useState } from 'react';

import { fetchSentMails } from '../preview/sentMails';

const POLL_INTERVAL_MS = 2000;
const MAX_MAIL_COUNT = 4;

export function MailControls({ services: { config, deepLinks } }) {
  const [mails, setMails] = useState([]);

  useEffect(() => {
    const loadMails = () => fetchSentMails(config.apiUrl).then(setMails, () => setMails([]));
    const timer = setInterval(loadMails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [config]);

  return (
    <fieldset>
      <legend>Sent e-mail</legend>
      {mails.length === 0 ? <p>Links that the server sends appear here.</p> : null}
      {mails.slice(0, MAX_MAIL_COUNT).map(({ appUrl, recipient, subject }) => (
        <button key={appUrl} type="button" onClick={() => deepLinks.emitUrl(appUrl)}>
          <strong>{subject}</strong>
          <br />
          {recipient}
        </button>
      ))}
    </fieldset>
  );
}
