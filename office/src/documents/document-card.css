.document-preview {
  display: block;
  width: 100%;
  height: 300px;
  border: 0;
  border-radius: var(--radius-field);
  background: var(--inset);
  object-fit: contain;
}

iframe.document-preview {
  height: 480px;
}
