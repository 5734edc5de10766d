<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- release tags -->
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="편입 수험생을 위한 오프라인 플래너. An offline planner for Korean university transfer exams."
    />
    <meta name="theme-color" content="#f6f6f3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#131417" media="(prefers-color-scheme: dark)" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, 'Apple SD Gothic Neo', 'Noto Sans CJK KR',
          'Malgun Gothic', sans-serif;
        word-break: keep-all;
        background: #f6f6f3;
      }
      #root {
        display: flex;
      }
      /* The stack hides a covered screen with display: none, where a virtualised list loses its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* View and Text. :where() leaves them no weight against the styles of each use. */
      :where(.view, .text) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.view) {
        z-index: 0;
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        font: inherit;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      :where(.text .text) {
        white-space: inherit;
      }
      :where(.selectable) {
        user-select: text;
      }
      :where(button) {
        font: inherit;
      }
      /* Text boxes follow the browser's font size, as Text does. */
      input,
      textarea {
        font-size: max(16px, 1rem) !important;
      }
      /* Pane. Layout starts from a contained box, but only from one that is not a flex item. */
      .pane {
        flex: 1;
      }
      .pane > * {
        position: absolute !important;
        inset: 0;
        display: block !important;
        contain: strict;
      }
      /* PressArea */
      [data-press-area] {
        touch-action: manipulation;
        user-select: none;
      }
      [data-press-area]:not([aria-disabled='true']) {
        cursor: pointer;
      }
      [data-press-area]:not([aria-disabled='true']):active {
        opacity: 0.6;
      }
      [data-press-area][data-touched]:focus {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #131417;
        }
      }
    </style>
  </head>
  <body>
    <noscript>자바스크립트를 켜 주세요. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
