@import "tailwindcss";
@import "uniwind";

@theme {
  --radius-button: 12px;
  --radius-card: 14px;
  --radius-study: 24px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-card: #ffffff;
      --color-foreground: #0d1126;
      --color-muted: #f2f4fa;
      --color-muted-foreground: #5a6380;
      --color-border: #e1e5f0;
      --color-primary: #3646c8;
      --color-primary-foreground: #ffffff;
      --color-primary-tint: #e9ebf9;
      --color-success: #13773d;
      --color-success-tint: #e7f2ec;
      --color-destructive: #c42b2b;
      --color-destructive-tint: #faecec;
      --color-favorite: #c77c0a;
      --color-keyboard: #e7eaf4;
      --color-key: #ffffff;
      --color-mark-key: #f4f5ff;
      --color-key-popup: #ffffff;
      --color-function-key: #cfd5e6;
    }

    @variant dark {
      --color-background: #080b1a;
      --color-card: #11162b;
      --color-foreground: #f5f7fd;
      --color-muted: #1a2039;
      --color-muted-foreground: #9aa4c2;
      --color-border: #252c49;
      --color-primary: #93a0ff;
      --color-primary-foreground: #0b1030;
      --color-primary-tint: #232a4d;
      --color-success: #5fd08c;
      --color-success-tint: #162d30;
      --color-destructive: #ff8a85;
      --color-destructive-tint: #311f2f;
      --color-favorite: #f2b544;
      --color-keyboard: #0f1428;
      --color-key: #283051;
      --color-mark-key: #262e5e;
      --color-key-popup: #3b4570;
      --color-function-key: #1a2039;
    }
  }
}
