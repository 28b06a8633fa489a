@import './base.css';
@import './layout.css';
@import './buttons.css';
@import './fields.css';
@import './data.css';
@import './table.css';
@import './feedback.css';
@import './shell.css';
