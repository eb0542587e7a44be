import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it, vi } from 'vitest';

const server = await setUpTestServer({ SUPPORT_EMAIL: 'help@example.com' });

describe('GET /service-info', () => {
  it('gives the support address and only the configured providers', async () => {
    vi.spyOn(server.identityVerifier, 'apple', 'get').mockReturnValueOnce(undefined);

    expect((await server.api.get('/service-info')).data).toEqual({
      supportEmail: 'help@example.com',
      socialProviders: ['google'],
    });
  });
});

describe.each(['privacy', 'terms'])('the %s document', (name) => {
  async function fetchSections(language: string) {
    const { data } = await server.api.get(`/legal/${name}`, { params: { language } });
    return data.sections;
  }

  async function fetchParagraphs(language: string) {
    return (await fetchSections(language)).flatMap((section) => section.paragraphs);
  }

  it('ends with the support address', async () => {
    expect((await fetchParagraphs('en')).at(-1)).toContain('help@example.com');
  });

  it('has the same topics in both languages', async () => {
    const expectedSections = (await fetchSections('en')).map(({ topic }) => ({ topic }));

    expect(await fetchSections('it')).toMatchObject(expectedSections);
  });

  it('has the same number of paragraphs in both languages', async () => {
    expect(await fetchParagraphs('it')).toHaveLength((await fetchParagraphs('en')).length);
  });

  it.each(['en', 'it'])('has the same text on the web as in the app, in %s', async (language) => {
    const { data: html } = await server.api.get(`/${name}`, { headers: { 'Accept-Language': language } });

    expect((await fetchParagraphs(language)).filter((paragraph) => !html.includes(paragraph))).toEqual([]);
  });
});
