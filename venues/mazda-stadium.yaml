name: MAZDA Zoom-Zoom スタジアム広島 | Mazda Zoom-Zoom Stadium Hiroshima
reading: まつだずーむずーむすたじあむひろしま
aliases: [マツダスタジアム, まつだすたじあむ, マツダ, ズムスタ, 広島市民球場, ひろしましみんきゅうじょう, 新広島市民球場, Mazda Stadium]
city: 広島・南区 | Minami, Hiroshima
kind: baseball
dataVersion: 1
fingerprints: [e94b5acbcfac]

ticket:
  example: 内野指定席A 1塁側 11列 R239
confidence:
  numbering: partial
  heights: estimated
  asOf: 2025-07
  note: >-
    座席番号の並びは不明のため、席種と列までの範囲で示します。2階席とレフトの列数は推定です。グループ席は含みません。
    | How the seats are numbered is unknown, so a ticket is placed by its class and row. Row counts upstairs and in
    left field are estimates. Group areas are left out.
# The fixed seats as designed. The capacity of 33,000 adds group areas and standing room.
published: { seats: 30350, layout: baseball }
# The park faces east-north-east. Within that, the bearing is the one that best fits the reports of evening shade.
site: { latitude: 34.3919, longitude: 132.4847, bearing: 75 }
middle: 0,50

levels:
  front-pit: 正面砂かぶり席 | Backstop Pit | 砂かぶり, 砂被り, 正面砂被り, 内野
  side-pit: 内野砂かぶり席 | Infield Pit | 砂かぶり, 砂被り, 内野砂被り, 内野
  left-pit: 外野砂かぶり席 | Outfield Pit | 砂かぶり, 砂被り, 外野砂被り
  1f: 1階 | Level 1 | 内野1階, 内野
  outfield: 外野指定席 | Outfield Reserved | 1階
  sky: スカイシート | Sky Seat | スカイ, 2階, 内野
  terrace: コカ・コーラテラスシート | Terrace Seat | テラスシート, 2階, 内野
  2f: 内野自由席 | Upper Infield | 内野2階指定席, 内野2階自由席, 2階, 内野
  carp-a: カープパフォーマンスA | Carp Performance A | パフォーマンスA, カープパフォA, パフォA, カープパフォーマンス, カープパフォ, パフォーマンス, パフォ, 2階
  carp-b: カープパフォーマンスB | Carp Performance B | パフォーマンスB, カープパフォB, パフォB, カープパフォーマンス, カープパフォ, パフォーマンス, パフォ, 2階
  visitor: ビジターパフォーマンス | Visitor Performance | ビジパフォ, ビジパ, パフォーマンス, パフォ, 2階
sides:
  first: { words: '1塁側 | 1B side | 1塁寄り, 一塁寄り', numberPrefix: R }
  third: { words: '3塁側 | 3B side | 3塁寄り, 三塁寄り', numberPrefix: L }
  right: { words: ライト | Right field | 1塁側, numberPrefix: R }
  left: { words: レフト | Left field | 3塁側, numberPrefix: L }
zones:
  royal: ロイヤルボックス | Royal Box
  dugout: ダッグアウトボックス | Dugout Box | ダグアウトボックス
  field: フィールドボックス | Field Box
  ss: SS指定席 | Reserved SS | バックネット裏
  s: S指定席 | Reserved S
  a: 内野指定席A | Infield Reserved A
  b: 内野指定席B | Infield Reserved B
  front: 正面 | Over the dugout

# Left field ends in a straight wall, which is higher beside the pole.
field:
  fence: -71.4,71.4 -64.5,80.6 -44.4,107.2 /5~-30 0,122 /5~-30 44.4,107.2 /6~-20 70.7,70.7
  fenceHeight: 4, 2.5 x17
  fenceColour: '#1c5a3c'
  infield: diamond
  grass: '#4f9a3f'
  dirt: '#8a5238'
  homeDugout: first
  teamColour: '#d7141f'

building:
  wallTop: 3
  wallColour: '#a4604a'
  floorColour: '#aaa69e'
  seatColour: '#c4222b'

stands:
  - name: 内野1階
    <<: &chairs { knownTo: row, first: +, depth: 0.85, seatWidth: 0.5 }
    level: 1f
    side: first
    edge: &bowl 0,-18.3 /4~45 13,-12.9 19.3,-6.2 /3 35,11 /4 54,38 /3 67.5,59 /2 75.5,72.5
    height: 0.6
    skip: 17
    firstRow: 1 x2, 5 x2, 1 x13
    gate: &gates 正面 メイン JR
    zone: ss x5, s x3, a x9
    bands:
      - { rows: 1-9, rise: 0.14, zone: 'ss royal x5, s royal dugout x3, a field x9' }
      - { rows: 10-25, rise: 0.22 }
      - { rows: 26-33, rise: 0.28, walkway: 12 }
    copies:
      - flip: x
        side: third
        skip: ''
        gate: 正面 メイン JR & - x12, 19 x3, - x2
        zone: ss x5, s x3, a x7, b x2
        bands: [{ zone: 'ss royal x5, s royal dugout x3, a field x7, b x2' }]

  - name: 正面砂かぶり
    <<: &pit { <<: *chairs, side: first, gate: *gates, rows: 1-4, rise: 0.15 }
    level: front-pit
    edge: 7.1,-16.9 /2~22 13,-12.9
    height: -0.8
    aisleWidth: 0.2
    copies: [{ flip: x, side: third }]
  - name: 内野砂かぶり
    <<: *pit
    level: side-pit
    edge: 36,12.4 /4 54,38
    setback: -3.5
    height: 0.05
    copies: [{ flip: x, side: third }]
  - name: 外野砂かぶり
    <<: *pit
    level: left-pit
    side: left
    edge: -15,121.8 /2~8 -29,117.6
    height: 1.5

  - name: ライト
    <<: &outfield { <<: *chairs, level: outfield, gate: *gates, height: 1.5, rise: 0.207 }
    side: right
    edge: 72,71 /6~20 45.2,108.2 /4~20 15,121.8
    rows: 1-30
    walkway: 8
  # Unlike at most parks, left field is not the visitors' stand.
  - name: レフト
    <<: *outfield
    side: left
    edge: -65.3,81.3 /4 -45.2,108 /2~8 -29.5,117.4
    rows: 1-10
    walkway: 1
    supporters: home

  # The front of the upper deck is over row 25. It runs from the third-base dugout to near the right pole.
  - name: スカイシート
    <<: &upper { <<: *chairs, gate: *gates, rise: 0.48, thickness: 1 }
    level: sky
    side: first
    edge: *bowl
    setback: 21
    skip: 1-2 17
    rows: 1-9
    height: 13.5
    walkway: 2.4
    zone: front x8, - x9
    copies: [{ flip: x, side: third, skip: 1-2 9-17 }]
  - name: テラスシート
    <<: *upper
    level: terrace
    knownTo: block
    edge: -7.04,-16.9 /4~45 7.04,-16.9
    setback: 21
    rows: 1-5
    height: 13.5
    rise: 0.9
    depth: 1.55
    walkway: 2.3
    seatWidth: 0.65
  - name: 内野自由席
    <<: *upper
    level: 2f
    side: first
    edge: *bowl
    setback: 31
    skip: 13-17
    rows: 1-20
    height: 18.3
    lastRow: 20 x5, 16 x3, 10 x9
    aisleWidth: 1.4
    copies: [{ flip: x, side: third, skip: 9-17 }]

  - name: カープパフォーマンス
    <<: *upper
    side: right
    edge: 82,95 /5~12 55,126
    height: 14
    supporters: home
    bands:
      - { rows: 1-9, walkway: 1.5, level: carp-a }
      # Whether these rows restart at 1 is unknown.
      - { rows: 10-24, level: carp-b, knownTo: block }
  - name: ビジターパフォーマンス
    <<: *upper
    level: visitor
    side: third
    edge: -75,30 /4 -94.5,61.5
    height: 14
    supporters: visitor
    bands:
      - { rows: 1-9, walkway: 1.5 }
      - { rows: 10-24 }

solids:
  - { name: canopy behind home, kind: canopy, colour: '#e4e2dc', along: &home '-19.3,-6.2 -13,-12.9 /8~90 13,-12.9 19.3,-6.2', setback: 41, depth: 8, bottom: 30.1, top: 30.65 }
  - { name: booths under the canopy, kind: suites, colour: '#8c8f92', along: *home, setback: 48.1, depth: 2, bottom: 26, top: 30.1 }
  - { name: concourse shops, kind: suites, colour: '#a4604a', along: '-35,11 -13,-12.9 /4~90 13,-12.9 35,11 54,38 71.5,65.7', setback: 40, depth: 5, top: 13.6 }
  - { name: upper concourse, kind: wall, colour: '#a4604a', along: '-35,11 -13,-12.9 /8~90 13,-12.9 35,11 54,38', setback: 39.6, depth: 5, bottom: 13.6, top: 22 }
  - {
      name: upper deck columns,
      kind: pillar,
      colour: '#c9c5bc',
      at: '-59,-11 -36,-36 -19.5,-47 0,-51 19.5,-47 36,-36 59,-11 71,5 81,19 90,34 97,46',
      width: 1,
      depth: 1,
      bottom: 7.4,
      top: '18.4 x9, 16.4 x2',
    }
  - { name: performance deck columns, kind: pillar, colour: '#c9c5bc', at: '91,105 79,121 65,134 -88,25 -96,39 -104,53', width: 1.2, depth: 1.2, top: 19.5 }
  - { name: terrace by the right pole, kind: wall, colour: '#a4604a', outline: '72.5,66.5 72.5,70 104,78 105,47', top: 2.5 }
  - { name: concourse by the right pole, kind: suites, colour: '#a4604a', outline: '96,52 97,77.5 105,80 106,46', top: 7.5 }
  - { name: terrace over left field, kind: canopy, colour: '#b9b4aa', along: &left '-73,71.5 -45.2,108 -15,122.5', setback: 6, depth: 10, bottom: 6.7, top: 7.5 }
  - { name: terrace columns, kind: pillar, colour: '#c9c5bc', at: '-81,79 /4 -52,117 /3 -20,133', width: 0.8, depth: 0.8, top: 6.7 }
  - { name: batter's eye, kind: wall, colour: '#1a4432', along: '-13,124 13,124', depth: 14, top: 9 }
  - { name: scoreboard, kind: wall, colour: '#2b4a3c', along: '-19.5,140 18.5,140', depth: 4, bottom: 10.5, top: 22 }
  - { name: scoreboard base, kind: suites, colour: '#a4604a', along: '-19,138 16,138', depth: 8, top: 10.5 }
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-19.22,139.6 18.22,139.6', depth: 0.4, bottom: 13.5, top: 20.54 }
  - { name: flagpoles, kind: pole, colour: '#d9dcdd', at: '-12,142 /4 12,142', width: 0.2, depth: 0.2, bottom: 22, top: 31 }
  - { name: national flag, kind: flag, colour: '#ffffff', along: '0.1,142 3.1,142', depth: 0.05, bottom: 28.9, top: 30.9 }
  - { name: light towers, kind: tower, colour: '#c3c7c9', at: &towers '-73,-13 -105,78 -48,131 42,152 110,60 74,-19', width: 3, depth: 2, top: 40 }
  - { name: tower lights, kind: lights, colour: '#8e969c', at: *towers, width: 14, depth: 2.2, bottom: 40, top: 46 }
  - { name: upper deck ribbon, kind: ribbon, colour: '#e8232e', along: '13,-12.9 35,11', setback: 20.7, depth: 0.15, bottom: 12.5, top: 13.5, copies: [flip: x] }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: *home, setback: -0.3, depth: 0.05, top: 9 }
  - { name: backstop wall, kind: fence, colour: '#1c5a3c', along: '-7,-16.9 /4~45 7,-16.9', setback: -0.25, depth: 0.2, top: 1 }
  - { name: foul wall, kind: fence, colour: '#1c5a3c', along: '33,14.6 51,40.3 54,38.6 67.3,59.3 73.6,69.8', setback: -0.1, depth: 0.15, top: 0.9, copies: [flip: x] }
  - { name: mesh before the Sky seats, kind: net, colour: '#5a6066', along: '-35,11 -13,-12.9 /8~90 13,-12.9 35,11 54,38 71.5,65.7', setback: 20.85, depth: 0.05, bottom: 13.5, top: 14.8 }
  - { name: dugouts, kind: dugout, colour: '#b3202a', along: '19.3,-6.2 33,8.8', setback: -2, depth: 2, top: 1.1, copies: [flip: x] }
  - { name: railway viaduct, kind: scenery, colour: '#b4b2ab', along: '-260,-60 40,330', depth: 12, bottom: 8, top: 11 }
  - { name: viaduct piers, kind: pillar, colour: '#b4b2ab', at: '-265,-56 /16 35,334', width: 3, depth: 3, top: 8 }
  - { name: Shinkansen, kind: scenery, colour: '#f1f3f5', along: '-160,70 -40,226', setback: 3, depth: 3.4, bottom: 11, top: 14.6 }
  - { name: hills, kind: scenery, colour: '#4d7049', at: '-1000,500 -450,1150 350,1250', width: 800, depth: 300, top: '140, 190, 160' }

layouts:
  - { id: baseball, type: baseball }

sources:
  - Field, concourse, seat size and capacity, http://mazdastadium.jp/outline
  - Seats in each tier, http://concierges.exblog.jp/4583051/
  - Rake, https://ktjdragon.com/ktj/ktjs-blog/272
  - Seat classes, https://ntecland.biz/archives/1234 and the seat reports on https://yoichit.net/
  - Rows and cover, https://kurumicat.com/mazda001
  - Bearing, https://www.mc.ccnw.ne.jp/tubomi/zatugaku/zatu/base.html
  - Evening shade, https://kurumicat.com/20250727mazda
  - Screen, https://newswitch.jp/index.php/p/16874
  - The plan and the light towers are estimated, with no chart
