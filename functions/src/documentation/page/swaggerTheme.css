/* The id outranks Swagger UI's own selectors. */
#swagger-ui :not(pre, pre *, code, textarea) {
  font-family: var(--font);
}

/* Parts that only a developer needs. The curl command would also show the operator's token. */
#swagger-ui
  :is(
    .information-container,
    .scheme-container,
    .authorization__btn,
    .try-out,
    .btn-clear,
    .curl-command,
    .request-url,
    .copy-to-clipboard,
    .parameters thead,
    .parameter__in,
    .parameter__type,
    .body-param-options,
    .opblock-section-request-body .content-type-wrapper,
    .responses-table:not(.live-responses-table),
    .responses-inner h4,
    .responses-wrapper:not(:has(.result)),
    .opblock-section:not(:has(.parameters, textarea, input))
  ) {
  display: none;
}

#swagger-ui .opblock-tag-section {
  margin-bottom: 12px;
  padding: 0 14px;
  border-radius: 16px;
  background: var(--card);
}
#swagger-ui .opblock-tag {
  margin: 0;
  padding: 12px 6px;
  border: 0;
  background: none;
  color: var(--ink);
  font-size: 20px;
}
#swagger-ui .opblock {
  margin-bottom: 10px;
  border-color: var(--divider);
  border-radius: 12px;
  background: var(--card);
  box-shadow: none;
}
#swagger-ui .opblock-summary {
  min-height: 48px;
  border-color: var(--divider);
}
#swagger-ui .opblock-summary-method {
  min-width: 64px;
  border-radius: 8px;
  background: var(--warning-background);
  color: var(--warning);
  font-size: 12px;
  text-shadow: none;
}
#swagger-ui .opblock-get .opblock-summary-method {
  background: var(--success-background);
  color: var(--success);
}
#swagger-ui .opblock-summary-description {
  order: -1;
  flex: 1;
  color: var(--text);
  font-size: 16px;
  font-weight: bold;
  text-align: left;
}
#swagger-ui .opblock-summary-path {
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: normal;
}
#swagger-ui .opblock-description-wrapper p {
  font-size: 15px;
}
#swagger-ui .renderedMarkdown code {
  background: var(--background);
  color: var(--ink);
}
#swagger-ui .opblock-section-header {
  background: var(--background);
  box-shadow: none;
}
#swagger-ui .tab-item.active h4 span::after {
  display: none;
}
#swagger-ui :is(input[type='text'], input[type='file'], select, textarea) {
  min-height: 44px;
  border: 1px solid var(--secondary-text);
  border-radius: 10px;
  font-size: 15px;
}
#swagger-ui input[type='text'] {
  max-width: 420px;
}
#swagger-ui textarea.body-param__text {
  min-height: 220px;
}
#swagger-ui :is(.execute-wrapper, .btn-group) {
  padding: 0 20px 20px;
}
#swagger-ui .btn.execute {
  height: 56px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  font-size: 18px;
}
#swagger-ui .btn.execute::before {
  content: '実行 / ';
}
#swagger-ui .highlight-code pre {
  font-size: 14px;
}

#swagger-ui .record-table {
  max-height: 480px;
  margin-bottom: 16px;
  overflow: auto;
  border: 1px solid var(--divider);
  border-radius: 12px;
}
#swagger-ui .record-table :is(th, td) {
  width: auto;
  min-width: 0;
  padding: 8px 12px;
  border-bottom: 1px solid var(--divider);
  font-size: 15px;
  vertical-align: top;
  white-space: nowrap;
}
#swagger-ui .record-table th {
  position: sticky;
  top: 0;
  background: var(--background);
  font-size: 14px;
}
#swagger-ui .record-table td:is([data-field='id'], [data-field='transactionNumber']) {
  user-select: all;
}
#swagger-ui summary {
  color: var(--primary);
  cursor: pointer;
}
