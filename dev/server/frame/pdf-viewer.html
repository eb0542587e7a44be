<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>PDF viewer</title>
    <style>
      html {
        scrollbar-width: none;
      }
      body {
        display: grid;
        gap: 10px;
        margin: 0;
      }
      canvas {
        width: 100%;
      }
    </style>
  </head>
  <body>
    <script type="module">
      import { getDocument, GlobalWorkerOptions } from './pdfjs/build/pdf.min.mjs';

      GlobalWorkerOptions.workerSrc = './pdfjs/build/pdf.worker.min.mjs';

      async function renderPages({ uri, headers }) {
        const pdf = await getDocument({
          url: uri,
          httpHeaders: headers,
          standardFontDataUrl: './pdfjs/standard_fonts/',
        }).promise;
        for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
          const page = await pdf.getPage(pageNumber);
          const viewport = page.getViewport({ scale: 2 });
          const canvas = Object.assign(document.createElement('canvas'), {
            width: viewport.width,
            height: viewport.height,
          });
          await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
          document.body.append(canvas);
        }
        return pdf.numPages;
      }

      addEventListener('message', async ({ origin, data: source, ports: [port] }) => {
        if (origin !== location.origin) {
          return;
        }
        try {
          const pageCount = await renderPages(source);
          const reportPage = () => {
            const progress = Math.min(1, (scrollY + innerHeight / 2) / document.body.scrollHeight);
            port.postMessage({ pageNumber: Math.ceil(progress * pageCount), pageCount });
          };
          addEventListener('scroll', reportPage);
          reportPage();
        } catch {
          port.postMessage(null);
        }
      });
    </script>
  </body>
</html>
