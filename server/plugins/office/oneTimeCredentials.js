import fastifyPlugin from 'fastify-plugin';

const COOKIE_NAME = 'credentials';
const CREDENTIALS_PATH = '/office/credentials';
const MAX_AGE_SECONDS = 300;

/**
 * The database stores only hashes of office keys and setup codes. A new one reaches its page in a cookie that the page
 * clears, so it never appears in a URL and a reload does not issue another.
 */
export default fastifyPlugin(async (app) => {
  app.decorateReply('redirectToCredentials', function ({ officeKey, code, technician }) {
    const credentials = { companyId: this.request.session.companyId, officeKey, code, technicianId: technician?.id };
    const encoded = Buffer.from(JSON.stringify(credentials)).toString('base64url');
    this.setCookie(COOKIE_NAME, encoded, { path: CREDENTIALS_PATH, signed: true, maxAge: MAX_AGE_SECONDS });
    return this.redirectTo(CREDENTIALS_PATH);
  });

  /** Clears the cookie and returns its content, or null if it is absent or belongs to another company. */
  app.decorateReply('consumeCredentials', function () {
    const { valid, value } = this.unsignCookie(this.request.cookies[COOKIE_NAME] ?? '');
    this.clearCookie(COOKIE_NAME, { path: CREDENTIALS_PATH });
    if (!valid) return null;
    const credentials = JSON.parse(Buffer.from(value, 'base64url'));
    return credentials.companyId === this.request.company.id ? credentials : null;
  });
});
