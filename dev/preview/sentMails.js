/** Returns the development server's mails, newest first, each with its link as `url` and `appUrl`. */
export async function fetchSentMails(apiUrl) {
  const response = await fetch(`${apiUrl}/dev/mails`);
  return (await response.json()).map(mail => {
    const [url] = mail.text.match(/https?:\S+/);
    return { ...mail, url, appUrl: `hovtakt://email-link${new URL(url).search}` };
  });
}
