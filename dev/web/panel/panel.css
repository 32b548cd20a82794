.panel {
  display: none;
  box-sizing: border-box;
  width: 380px;
  height: min(860px, 100% - 32px);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: Canvas;
}

@media (min-width: 900px) and (pointer: fine) {
  .panel {
    display: block;
  }
}

.panel h2 {
  margin: 20px 0 8px;
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin: 4px 0;
}
.panel button {
  margin: 2px 4px 2px 0;
  padding: 4px 10px;
}
.panel p {
  margin: 4px 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.panel article {
  margin: 8px 0;
  padding: 8px 12px;
  border: 1px solid #8b93a1;
  border-radius: 12px;
}
.panel article[aria-current='true'] {
  outline: 2px solid #3b82f6;
}
