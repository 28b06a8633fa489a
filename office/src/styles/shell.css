.shell {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
  min-height: 100dvh;
}

.main {
  container: main / inline-size;
  padding: 28px 32px 64px;
  outline: none;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 2;
  padding: 12px 16px;
  border-radius: var(--radius-field);
  background: var(--card);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  border-right: 1px solid var(--hairline);
  background: var(--card);
}

.sidebar-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 20px 12px;
}

.menu-button {
  display: none;
}

.navigation {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 12px;
  padding: 4px 12px 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.navigation .capitals {
  padding: 0 12px 4px;
}

.navigation-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height-small);
  padding: 0 12px;
  border-radius: var(--radius-field);
  color: var(--text);
  font-size: var(--font-control);
  font-weight: 500;
  outline-offset: -2px;
}

.navigation-link:hover {
  background: var(--inset);
  text-decoration: none;
}

.navigation-link[aria-current='page'] {
  color: var(--primary);
  background: var(--primary-tint);
  font-weight: 700;
}

.count-badge {
  position: relative;
  min-width: 22px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: var(--radius-round);
  color: var(--on-primary);
  background: var(--primary);
  font-size: var(--font-small);
  font-weight: 700;
  text-align: center;
}

.sidebar-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px 12px 24px;
  border-top: 1px solid var(--hairline);
}

.sidebar-footer .two-line > span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font-size: var(--font-title);
  font-weight: 800;
  letter-spacing: -0.3px;
}

.wordmark svg {
  width: 32px;
  height: 32px;
  border-radius: var(--radius-small);
  background: linear-gradient(135deg, var(--button-start), var(--button-end));
  fill: var(--on-gradient);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
  gap: 12px;
}

.tile {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  color: var(--text);
}

.tile:hover {
  border-color: var(--primary);
  text-decoration: none;
}

.tile .two-line {
  flex: 1;
  overflow-wrap: anywhere;
}

.signed-out {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  min-height: 100dvh;
  padding: 16px;
}

.signed-out .headline-card {
  align-content: end;
  gap: 12px;
  padding: 48px;
  text-wrap: balance;
}

.signed-out .headline-card svg {
  width: 120px;
  margin-left: -16px;
  fill: var(--on-gradient);
}

.signed-out main {
  display: grid;
  place-self: center;
  gap: 24px;
  width: min(100%, 400px);
  padding-block: 24px;
}

@media (max-width: 960px) {
  .shell,
  .signed-out {
    grid-template-columns: minmax(0, 1fr);
  }

  .shell {
    grid-template-rows: auto 1fr;
  }

  .main {
    padding: 20px 16px 48px;
  }

  .sidebar {
    position: static;
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }

  .sidebar-header {
    padding: 8px 16px;
  }

  .menu-button {
    display: inline-grid;
  }

  .navigation {
    grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  }

  .sidebar[data-expanded='false'] :is(.navigation, .sidebar-footer),
  .signed-out .headline-card {
    display: none;
  }
}
