<!doctype html>
<!-- The source of the demo adverts. dev/scripts/renderAdverts.ts records each section as <id>.mp4. -->
<html lang="ja">
  <meta charset="utf-8" />
  <title>Demo adverts</title>
  <style>
    body {
      margin: 0;
      color: #1f2a56;
      font-family: 'Noto Sans CJK JP', 'Hiragino Sans', sans-serif;
      font-weight: 700;
    }
    section {
      position: relative;
      display: none;
      width: 540px;
      height: 960px;
      overflow: hidden;
      text-align: center;
    }
    section:target {
      display: block;
    }
    h1,
    footer,
    svg {
      position: absolute;
      inset-inline: 0;
      margin: 0;
    }
    h1 {
      top: 84px;
      font-size: 54px;
      line-height: 1.35;
      animation: rise 0.6s -0.1s both;
    }
    svg {
      top: 250px;
      fill: none;
      stroke: #1f2a56;
      stroke-width: 1.6;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
    footer {
      top: 722px;
      margin: 0 36px;
      padding: 22px 0 26px;
      border: 5px solid #1f2a56;
      border-radius: 28px;
      background: #fff;
      color: #1f2a56;
      font-size: 40px;
      animation: rise 0.6s 1.2s both;
    }
    footer p {
      margin: 6px 0 0;
      font-size: 25px;
    }
    .float {
      animation: float 1.4s ease-in-out infinite alternate;
    }
    .steam {
      animation: steam 2.4s linear infinite;
    }
    .late {
      animation-delay: -1.2s;
    }
    @keyframes rise {
      from {
        opacity: 0;
        translate: 0 40px;
      }
    }
    @keyframes float {
      to {
        translate: 0 -2.5px;
      }
    }
    @keyframes steam {
      from {
        opacity: 0;
        translate: 0 3px;
      }
      35%,
      65% {
        opacity: 1;
      }
      to {
        opacity: 0;
        translate: 0 -5px;
      }
    }
  </style>

  <section id="advert-sweets" style="background: #ffe9e4">
    <h1>春いちばんの<br />三色だんご</h1>
    <svg viewBox="0 0 100 82">
      <circle cx="50" cy="41" r="38" fill="#ffc9d2" stroke="none" />
      <ellipse cx="50" cy="68" rx="34" ry="8" fill="#6c7bc4" />
      <ellipse cx="50" cy="66.5" rx="25" ry="4" fill="#7fd1f5" />
      <g class="float">
        <g transform="rotate(-14 38 62)">
          <path d="M38 7v57" />
          <circle cx="38" cy="48" r="8.5" fill="#5cc08f" />
          <circle cx="38" cy="33" r="8.5" fill="#fff" />
          <circle cx="38" cy="18" r="8.5" fill="#ff7a66" />
        </g>
      </g>
      <g class="float late">
        <g transform="rotate(14 60 62)">
          <path d="M60 7v57" />
          <circle cx="60" cy="48" r="8.5" fill="#5cc08f" />
          <circle cx="60" cy="33" r="8.5" fill="#fff" />
          <circle cx="60" cy="18" r="8.5" fill="#ff7a66" />
        </g>
      </g>
      <g fill="#fff" stroke-width="1">
        <path
          class="steam"
          d="M9 28c-4-3-3-8 0-10l2 2 2-2c3 4 1 9-4 10zM86 55c-4-3-3-8 0-10l2 2 2-2c3 4 1 9-4 10z"
        />
        <path
          class="steam late"
          d="M88 22c-4-3-3-8 0-10l2 2 2-2c3 4 1 9-4 10zM10 58c-4-3-3-8 0-10l2 2 2-2c3 4 1 9-4 10z"
        />
      </g>
    </svg>
    <footer>
      和菓子 さくら堂
      <p>本町 9:00〜18:00</p>
    </footer>
  </section>

  <section id="advert-cafe" style="background: #e6f5e9">
    <h1>さんぽの途中に<br />ほっと一杯</h1>
    <svg viewBox="0 0 100 82">
      <circle cx="50" cy="41" r="38" fill="#8fd9c4" stroke="none" />
      <ellipse cx="50" cy="67" rx="32" ry="7" fill="#ffc247" />
      <path d="M69 42c15-3 15 18-4 16" stroke-width="6" />
      <path d="M69 42c15-3 15 18-4 16" stroke="#fff" stroke-width="2.8" />
      <path d="M28 38h42v8c0 13-8 21-21 21s-21-8-21-21z" fill="#fff" />
      <ellipse cx="49" cy="38" rx="21" ry="5" fill="#c9743b" />
      <path
        d="M49 60s-6-3.5-6-7.5a3.2 3.2 0 0 1 6-1.5 3.2 3.2 0 0 1 6 1.5c0 4-6 7.5-6 7.5z"
        fill="#ff7a66"
      />
      <path class="steam" d="M39 28c-5-5 5-8 0-13M59 28c-5-5 5-8 0-13" />
      <path class="steam late" d="M49 27c-5-6 5-10 0-16" />
      <path class="float" d="M8 27c-2-10 4-15 13-15 1 10-4 15-13 15zl7-8" fill="#5cc08f" />
      <path class="float late" d="M92 25c2-10-4-15-13-15-1 10 4 15 13 15zl-7-8" fill="#5cc08f" />
    </svg>
    <footer>
      喫茶 こもれび
      <p>本町 モーニングは 7:30 から</p>
    </footer>
  </section>

  <section id="advert-hot-spring" style="background: #3b3f9f; color: #fff">
    <h1>星空の下で<br />ぽかぽか</h1>
    <svg viewBox="0 0 100 82">
      <circle cx="50" cy="41" r="38" fill="#6c7bc4" stroke="none" />
      <path d="M16 56l18-20 12 12 17-17 21 25z" fill="#8fd9c4" />
      <ellipse cx="50" cy="63" rx="39" ry="14" fill="#ffc9d2" />
      <ellipse cx="50" cy="62" rx="32" ry="9.5" fill="#7fd1f5" />
      <path d="M28 62h8M42 67h10" stroke="#fff" />
      <g class="float">
        <path d="M57 57h15l-2 9H59z" fill="#ffc247" />
        <path d="M58 61h13" />
      </g>
      <g stroke="#fff" stroke-width="2.4">
        <path class="steam" d="M36 54c-6-8 6-12 0-20M64 50c-6-8 6-12 0-20" />
        <path class="steam late" d="M50 54c-7-10 7-17 0-28" />
      </g>
      <path d="M70 5a10 10 0 1 0 11 14A9 9 0 0 1 70 5z" fill="#ffc247" />
      <g fill="#ffe066" stroke="none">
        <path class="float" d="M30 9l1.5 4.5L36 15l-4.5 1.5L30 21l-1.5-4.5L24 15l4.5-1.5z" />
        <path
          class="float late"
          d="M10 26l1 3 3 1-3 1-1 3-1-3-3-1 3-1zM48 7l1 3 3 1-3 1-1 3-1-3-3-1 3-1zM92 30l1 3 3 1-3 1-1 3-1-3-3-1 3-1z"
        />
      </g>
    </svg>
    <footer>
      日帰り温泉 星見の湯
      <p>湯の里 10:00〜21:30</p>
    </footer>
  </section>
</html>
