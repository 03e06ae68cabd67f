name: エスコンフィールドHOKKAIDO | ES CON Field Hokkaido
reading: えすこんふぃーるどほっかいどう
aliases: [エスコンフィールド北海道, エスコンフィールド, エスコンF, エスコン, 北海道ボールパークFビレッジ, Fビレッジ, ES CON FIELD, ESCON]
city: 北海道・北広島市 | Kitahiroshima, Hokkaido
kind: baseball
dataVersion: 1
fingerprints: [d831cc5dc2a6]

ticket:
  block: Sec.{} | Sec. {}
  gate: '{} GATE | {} Gate'
  example: MAIN LEVEL ライト側 Sec.204 3列 6番
confidence:
  numbering: partial
  heights: estimated
  asOf: 2024-05
  note: >-
    座席番号の向きは不明のため、セクションと列までの範囲で示します。セクションの位置は2つ分ほどずれることがあり、列数と高さは推定です。屋根は閉じた状態です。
    | Which way the seats are numbered is unknown, so a ticket is placed by its section and row. A section may be
    about two places out, and row counts and heights are estimates. The roof is shown closed.
# The capacity of 35,000 adds 6,000 admissions without a seat.
published: { seats: 29000, layout: baseball }
site: { latitude: 42.98972, longitude: 141.54944, bearing: 150 }
middle: 0,50

levels:
  dugout: ダグアウトクラブシート | Dugout Club Seat | ダッグアウトクラブシート, ダグアウトクラブ, ダッグアウトクラブ
  field: FIELD LEVEL | Field Level | フィールドレベル, 1階
  balcony: バルコニースイート | Balcony Suite | バルコニー
  main: MAIN LEVEL | Main Level | メインレベル, 2階
  star: STAR LEVEL | Star Level | スターレベル, 3階, 4階
sides:
  first: 1塁側 | 1B side
  third: 3塁側 | 3B side
zones:
  backnet: バックネット裏 | Behind home
  diamond: ダイヤモンドクラブシート | Diamond Club Seat | ダイヤモンドクラブ, ダイヤモンドシート
  bullpen: ブルペンシート | Bullpen Seat
  home: ファイターズ応援エリア | Home supporters | ファイターズ応援席, ホーム応援エリア
  visitor: ビジター応援エリア | Visiting supporters | ビジター応援席, ビジターチーム応援エリア

field:
  fence: -68.6,68.6 -43,103.4 -17,113 -12,121 12,121 43,103.5 70,70
  fenceHeight: 2.8 x2, 3.6 x2, 2.8 x2
  fenceColour: '#1d3b34'
  infield: diamond
  grass: '#46913f'
  dirt: '#a5603f'
  homeDugout: first
  teamColour: '#1677b8'

building:
  rim: -111,152 111,152 111,10 50,-64 -50,-64 -111,10
  wallTop: 46
  wallColour: '#454b50'
  floorColour: '#8f9190'
  seatColour: '#24503f'
  roof: { shape: gable, pattern: trusses, eave: 46, apex: 70, colour: '#8b9094', lineColour: '#2c3035', retractable: true }

# Sections count from right field round home to left field, and x25 is behind home on every tier.
# The concourse is a loop, so every gate leads to every seat.
stands:
  - name: FIELD LEVEL infield
    <<: &chairs { knownTo: row, depth: 0.85, seatWidth: 0.56, aisleWidth: 1.7, gate: Coca-Cola 3rd-BASE F-NEOBANK TOWER11 }
    level: field
    side: '-, first x15'
    block: 125..110
    edge: -2,-15 2,-15 /3~36 12.5,-10 /5 38,15 /4 56,44 /3 73.5,66.5
    rows: 1-30
    height: 0.6
    rise: 0.2
    walkway: 9
    lastRow: 22 x7, 24, 26, 28, 30 x6
    zone: backnet diamond x4, - x12
    copies: [{ flip: x, skip: 1, side: third, block: 125..140, lastRow: '22 x5, 19, 22, 24, 26, 28, 30 x6' }]

  - name: FIELD LEVEL outfield
    <<: *chairs
    level: field
    side: first
    block: 109 x2, 108..100
    edge: 74.6,67.5 75.6,70.2 75.4,73 /5 47.5,108.5 /4 17,124.5
    skip: 11
    first: 1, +, 1 x9
    aisleWidth: 1.7 0, 0 1.7, 1.7 x9
    height: 3
    rise: 0.2
    bands:
      - { rows: 1-3, zone: '- x2, bullpen x5, - x4' }
      - { rows: 4-19, walkway: 9 }
    copies: [{ flip: x, skip: '', side: third, block: '141 x2, 142..150' }]

  - name: ダグアウトクラブシート
    <<: *chairs
    level: dugout
    side: first
    edge: 13,-9.5 20,-2.65
    setback: -3.5
    rows: 1-4
    height: -0.7
    rise: 0.15
    colour: '#26282c'
    copies: [{ flip: x, side: third }]

  - name: バルコニー
    <<: *chairs
    knownTo: block
    level: balcony
    side: first
    edge: 3.2,-29 /3~36 22.5,-20 /3 38.4,-4.7
    setback: 1.5
    first: +
    rows: 1-2
    height: 8
    rise: 0.4
    thickness: 0.5
    seatWidth: 0.7
    colour: '#26282c'
    copies: [{ flip: x, side: third }]

  - name: MAIN LEVEL
    <<: *chairs
    level: main
    side: '-, first x25'
    block: 225..200
    edge: -3.2,-29 3.2,-29 /3~36 22.5,-20 /5 49,5.5 /7 88,56 /3~60 86,83 /4 57,118 /3 30,133
    skip: 26
    rows: 1-16
    height: 11.5
    rise: 0.4
    thickness: 1
    walkway: 5
    lastRow: 16 x16, 10 x10
    zone: backnet x4, - x22
    copies: [{ flip: x, skip: 1, side: third, block: 225..250 }]

  # Only the sections that are known to have lettered halves are split. The tier stops short of left field.
  # Its rake is the least that shows home plate over the row in front.
  - name: STAR LEVEL front
    <<: *chairs
    level: star
    side: '-, first x27'
    block: 325..323, 322B, 322A, 321B, 321A, 320..317, 316B, 316A, 315..301
    edge: -3.2,-29 3.2,-29 /4~36 22.5,-20 /6 49,5.5 /8 88,56 /3~60 86,83 /4 57,118 /2 39,128
    setback: 9.4
    rows: 1-8
    height: 22
    rise: 0.6
    thickness: 1
    walkway: 2
    zone: backnet x4, home x9, - x15
    supporters: '- x6, home x7, - x15'
    copies:
      - flip: x
        skip: 1 18-28
        side: third
        block: 325..327, 328..329 each 2, 330..333, 334 x2, 335..349
        first: 1 x3, (1, +) x2, 1 x5, +, 1 x15
        zone: backnet x5, visitor x10, - x13
        supporters: '- x7, visitor x6, - x15'
  - name: STAR LEVEL back
    <<: *chairs
    level: star
    side: '-, first x11'
    block: 425..423, 422B, 422A, 421..415
    edge: -3.2,-29 3.2,-29 /4~36 22.5,-20 /5 49,5.5 /2 60.1,19.9
    setback: 18.2
    rows: 1-15
    height: 28.2
    rise: 0.62
    thickness: 1
    zone: backnet x4, home x7, -
    supporters: '- x5, home x6, -'
    copies:
      - { flip: x, skip: 1, side: third, block: '425..427, 428 x2, 429..435', first: '1 x4, +, 1 x7', zone: 'backnet x5, visitor x7', supporters: '- x6, visitor x5, -' }

solids:
  - { name: glass wall, kind: glass, colour: '#b9d6e2', along: '-110,151 0,151 110,151', top: '46, 69.5, 46' }
  - { name: first-base screen, kind: screen, colour: '#20242c', along: '104,28 109,113.9', depth: 1, bottom: 29, top: 45, main: true }
  - { name: third-base screen, kind: screen, colour: '#20242c', along: '-104,28 -109,113.9', depth: 1, bottom: 29, top: 45, main: true }
  - { name: TOWER 11, kind: building, colour: '#3a3f45', along: '-88,103 -62,133', depth: 14, top: 30 }
  - { name: batter's eye, kind: wall, colour: '#1b2926', along: '-15,124.5 15,124.5', top: 9 }
  - { name: brewery, kind: suites, colour: '#33383c', along: '-16,126 16,126', depth: 16, top: 11.5 }
  - { name: bullpens, kind: ground, colour: '#46913f', outline: '70.6,70.4 74.6,73.2 47,107.8 43.6,104', top: 0.05, copies: [flip: x] }
  - { name: suites, kind: suites, colour: '#3f4448', along: '-38.4,-4.7 -22.5,-20 /3~36 -3.2,-29 3.2,-29 /3~36 22.5,-20 38.4,-4.7', setback: 3.6, depth: 7, bottom: 7.5, top: 11.6 }
  - name: concourse shops
    kind: suites
    colour: '#4a4642'
    along: &bowl -88,56 -49,5.5 -22.5,-20 /3~36 -3.2,-29 3.2,-29 /3~36 22.5,-20 49,5.5 88,56
    setback: 18.7
    depth: 3
    top: 24
  - { name: lower concourse, kind: wall, colour: '#8f9190', along: *bowl, setback: 9, depth: 9.7, top: 4.1 }
  - { name: ribbon, kind: ribbon, colour: '#2a9be0', along: *bowl, setback: -0.2, depth: 0.15, bottom: 10.5, top: 11.5 }
  - { name: roof lights, kind: lights, colour: '#3a3f47', at: '38,-16 58,12 70,45 70,85 52,118', width: 14, depth: 1.5, bottom: 46, top: 48.5, copies: [flip: x] }
  - { name: backstop net, kind: net, colour: '#202226', along: &backstop '-12.5,-10 /3~36 -2,-15 2,-15 /3~36 12.5,-10', setback: -0.2, depth: 0.05, bottom: 1, top: 10 }
  - { name: backstop wall, kind: fence, colour: '#1d3b34', along: *backstop, setback: -0.25, depth: 0.2, top: 1 }
  - { name: foul nets, kind: net, colour: '#202226', along: '10.3,-7 17.5,0.1 21,-1.3 37.8,15.2 55.8,44.2', depth: 0.05, top: 7, copies: [flip: x] }
  - { name: foul wall, kind: fence, colour: '#1d3b34', along: '36,13 38,15 56,44 73.5,66.5', setback: -0.25, depth: 0.2, top: 1, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#1d3b34', along: '21,-1.7 36,13', setback: -2.2, depth: 2.1, top: 1.1, copies: [flip: x] }

layouts:
  - { id: baseball, type: baseball }

anchors:
  - { level: field, seats: { '125': '0,-15' } }

sources:
  - Field, https://japanball.com/npb-stadiums/fighters-es-con-field-hokkaido/
  - Seats and tiers, http://www.sponichi.co.jp/baseball/news/2022/12/02/kiji/20221202s00001173514000c.html
  - Roof and glass wall, https://www.obayashi.co.jp/news/detail/news20250703_1.html
  - Rows, https://toyokeizai.net/articles/-/697208?page=3
  - Lettered sections and supporters, https://ameblo.jp/kleinbottle2019/entry-12822473065.html
  - Seat classes, https://amehare556.site/?p=283
  - Backstop, bullpens and screens, https://full-count.jp/2022/05/07/post1217948/2
  - The plan is estimated, with no chart
