import { join } from 'node:path';

import { type Language, languageSchema } from '@cinque/core';
import { Eta } from 'eta';
import type { Request, RequestHandler } from 'express';

import { type ApiError, convertToApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { PACKAGE_DIRECTORY } from '../../packageDirectory';
import { LAYOUT_TEXTS } from './layoutTexts';

export interface WebPage {
  /** A file in `web/templates`, without its extension. */
  template: string;
  /** For the browser tab and link previews, as is `description`. */
  title: string;
  description: string;
  /** What the template reads from `it`. */
  values: object;
  status?: number;
  /** Search engines skip a page unless this is set. */
  isIndexable?: boolean;
  /** Files in `web/assets`, loaded after `site.css`. */
  stylesheets?: string[];
  script?: string;
}

const eta = new Eta({ views: join(PACKAGE_DIRECTORY, 'web/templates'), cache: true, rmWhitespace: true });

/** Renders a file of `web/templates`, which escapes the `values` that it prints. */
export function renderTemplate(template: string, values: object): string {
  return eta.render(template, values);
}

/** Returns a handler that renders the result of `buildPage` in the layout, or an error page if it throws. */
export function servePage(
  context: ServiceContext,
  buildPage: (request: Request, language: Language) => WebPage | Promise<WebPage>,
): RequestHandler {
  return async (request, response) => {
    const language = languageSchema.catch('en').parse(request.acceptsLanguages(languageSchema.options));
    let page: WebPage;
    try {
      page = await buildPage(request, language);
    } catch (error) {
      page = buildErrorPage(convertToApiError(error, context.logger), language);
    }

    const html = renderTemplate('layout', {
      ...page,
      language,
      texts: LAYOUT_TEXTS[language],
      publicUrl: context.config.PUBLIC_URL,
      path: request.path,
      bodyHtml: renderTemplate(page.template, page.values),
    });
    response
      .status(page.status ?? 200)
      .vary('Accept-Language')
      .set('Cache-Control', 'private, no-cache');
    response.type('html').send(html);
  };
}

function buildErrorPage({ code, status }: ApiError, language: Language): WebPage {
  const { refusals, notFound, failure } = LAYOUT_TEXTS[language];
  const message = refusals[code] ?? (status < 500 ? notFound : failure);
  return { template: 'message', status, ...message, values: message };
}
