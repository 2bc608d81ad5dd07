@import "./tokens.css";
@import "./base.css";
@import "./page.css";
@import "./controls.css";
@import "./fields.css";
@import "./surfaces.css";
