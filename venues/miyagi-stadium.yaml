name: 楽天モバイル 最強パーク宮城 | Rakuten Mobile Saikyo Park Miyagi
reading: らくてんもばいるさいきょうぱーくみやぎ
aliases:
  [
    宮城球場,
    みやぎきゅうじょう,
    Miyagi Baseball Stadium,
    楽天モバイルパーク宮城,
    楽天モバイルパーク,
    楽天生命パーク宮城,
    Koboパーク宮城,
    楽天Koboスタジアム宮城,
    クリネックススタジアム宮城,
    フルキャストスタジアム宮城,
    Kスタ宮城,
    コボスタ,
    フルスタ,
    モバパ,
    最強パーク,
    楽天球場,
  ]
city: 宮城・仙台市 | Sendai, Miyagi
kind: baseball
dataVersion: 1
fingerprints: [9a11a9a61a20]

ticket:
  gate: GATE {} | Gate {}
  example: イーグルシート 3塁側 27列 31番
confidence:
  numbering: partial
  heights: estimated
  asOf: 2026-01
  note: >-
    ブロックと座席番号の並びは不明のため、席種と列までの範囲で示します。スタンドの形、列数、高さは推定です。ボックス席と芝生席は含みません。
    | The blocks and seat numbers are unknown, so a ticket is placed by its class, side and row. The stands' shapes,
    row counts and heights are estimates. Boxes and lawns are left out.
# No count of seats is published. This is the capacity before the lawn park, which has none, was added in 2016.
published: { seats: 28451, layout: baseball }
site: { latitude: 38.256206, longitude: 140.9025, bearing: 180 }
middle: 0,50

levels:
  pit: プレステージ | Prestige | 砂被り席, 砂かぶり席
  backnet: バックネット裏 | Behind home
  field: フィールドシート | Field Seat | フィールド, エキサイティングフィールドシート, ヴィクトリーフィールドシート
  infield: 内野 | Infield | 内野指定席, 内野3塁側上段
  upper: バイバースタンド | Viber Stand | バイバーシート, Viberスタンド, 内野3塁側上段
  wing: Eウィング | E Wing
  outfield: 外野 | Outfield | 外野指定席
sides:
  first: 1塁側 | 1B side
  third: 3塁側 | 3B side | 内野3塁側上段
  right: ライト | Right field | 1塁側
  left: レフト | Left field | 3塁側
zones:
  vip: VIPシート | VIP Seat
  golden: ゴールデンシート | Golden Seat | ゴールデン
  eagle: イーグルシート | Eagle Seat
  mobile: 楽天モバイルシート | Rakuten Mobile Seat
  high: 上段 | Upper rows
  home: ホーム応援席 | Home supporters | イーグルス応援席, ホーム応援エリア
  visitor: ビジター応援席 | Visiting supporters | ビジター応援エリア

# The fence was brought in for 2026, to 110 m in left-centre and 112 m in right-centre.
field:
  fence: -70.8,70.8 /4~-8 -42.1,101.6 /3~-8 -16,119.5 /3~-30 16,119.5 /3~-10 42.9,103.5 /4~-12 70.8,70.8
  fenceHeight: 2 x4, 1.8 x3, 2 x10
  fenceColour: '#1c4634'
  infield: diamond
  grass: '#4e9642'
  dirt: '#5c4032'
  homeDugout: third
  teamColour: '#8c1028'

building:
  rim: -62,148 -25,165 20,146
  wallTop: 4
  wallColour: '#7c2a32'
  floorColour: '#a19e97'
  seatColour: '#96202f'

# The stands are separate structures of different ages, each in its own shade of red.
stands:
  - name: プレステージ
    <<: &chairs { knownTo: row, first: +, depth: 0.85 }
    level: pit
    side: first
    edge: 0,-18.3 /3~45 13,-12.9
    rows: 1-4
    height: -0.7
    rise: 0.15
    seatWidth: 0.56
    gate: 19
    colour: '#5e1622'
    copies: [{ flip: x, side: third }]

  - name: バックネット裏
    <<: *chairs
    level: backnet
    side: first
    edge: 0,-21.8 /3~45 15.4,-15.4 23.8,-6.8
    height: 1.5
    rise: 0.28
    gate: 19
    bands:
      - { rows: 1-10, zone: vip, colour: '#5e1622' }
      - { rows: 11-20, zone: golden }
      - { rows: 21-26, zone: golden eagle, walkway: 1.2 }
      - { rows: 27-33, zone: eagle }
    copies: [{ flip: x, side: third, gate: 2 19 }]

  - name: フィールドシート
    <<: *chairs
    level: field
    side: first
    edge: 38,14 /3 47,32 /3 57,47.5 /3 70,64.5
    rows: 1-12
    height: 0.1
    rise: 0.15
    walkway: 2.5
    lastRow: 5, 7, 9, 11, 12 x2, 10, 8, 6
    colour: '#b32434'
    copies: [{ flip: x, side: third, gate: 7 }]

  - name: 内野
    <<: *chairs
    level: infield
    side: first
    edge: 26,-4.6 /3 41,10.5 /5 64.2,37.3 /4 78,69
    height: 1.9
    rise: 0.25
    gate: 17
    bands:
      - { rows: 1-18, walkway: 1.2 }
      - { rows: 19-33, zone: high, walkway: 2 }
    copies: [{ flip: x, side: third, gate: 9, bands: [{}, { zone: high mobile }] }]

  - name: バイバースタンド
    <<: *chairs
    level: upper
    side: third
    edge: -41,10.5 /5 -64.2,37.3 /3 -74.6,61.1
    setback: 31.2
    rows: 1-22
    height: 11.5
    rise: 0.42
    aisleWidth: 1.2
    gate: 9
    zone: high mobile
    colour: '#c2303a'

  - name: Eウィング
    <<: *chairs
    level: wing
    side: left
    edge: -57.5,88.5 /2 -43,103.5
    rows: 1-2
    height: 1
    rise: 0.2
    walkway: 2
    copies: [{ flip: x, shift: '1,1', side: right }]

  - name: ライト
    <<: &outfield { <<: *chairs, level: outfield, rows: 1-26, height: 2.5, rise: 0.3, colour: '#a82a30' }
    side: right
    edge: 73,71.5 /5~20 45.5,109 /4~20 16,122
    zone: visitor x5, - x4
    supporters: visitor x5, - x4
  - name: レフト
    <<: *outfield
    side: left
    edge: -73,71.5 /5~-20 -45.5,109 -38.5,113.4
    zone: home
    supporters: home

solids:
  - { name: lounges, kind: suites, colour: '#7c2a32', along: &backstand '-23.8,-6.8 -15.4,-15.4 /6~90 15.4,-15.4 23.8,-6.8', setback: 25.9, depth: 12, bottom: 13.5, top: 21 }
  - { name: wall under the lounges, kind: wall, colour: '#c9c2b4', along: *backstand, setback: 29.4, depth: 8.5, top: 13.5 }
  - { name: lounge roof, kind: canopy, colour: '#d6d3cc', along: *backstand, setback: 25, depth: 13.5, bottom: 21, top: 22 }
  - { name: Eagles Tower, kind: building, colour: '#7c2a32', at: '101,32', width: 7, depth: 7, top: 25 }
  - { name: Eagles Nest, kind: suites, colour: '#7c2a32', along: '43,12.8 62,34.8', setback: 31.3, depth: 9, top: 14 }
  - { name: light towers, kind: tower, colour: '#9aa0a3', at: &towers '55,-24 112,60 76,127', width: 5, depth: 4, top: 34, copies: [flip: x] }
  - { name: tower lights, kind: lights, colour: '#8e969c', at: *towers, width: 12, depth: 4.2, bottom: 34, top: 42, copies: [flip: x] }
  - { name: batter's eye, kind: wall, colour: '#1b3329', along: '-14,123.5 14,123.5', depth: 8, top: 10 }
  - { name: scoreboard, kind: wall, colour: '#2a2c30', along: '-13.2,131.5 13.2,131.5', depth: 3, top: 23 }
  - { name: main screen, kind: screen, colour: '#20242c', main: true, along: '-12.5,131.1 12.5,131.1', depth: 0.4, bottom: 12, top: 22 }
  - { name: right-centre screen, kind: screen, colour: '#20242c', along: &screen '26,144.4 51,134.7', depth: 1.5, bottom: 12.5, top: 28.7 }
  - { name: screen frame, kind: tower, colour: '#55595d', along: *screen, depth: 1.5, top: 12.5 }
  - { name: flagpoles, kind: pole, colour: '#d9dcdd', at: '-10,133 /4 10,133', width: 0.2, depth: 0.2, bottom: 23, top: 31 }
  - { name: national flag, kind: flag, colour: '#ffffff', along: '0.1,133 3.1,133', depth: 0.05, bottom: 28.9, top: 30.9 }
  - { name: lawn, kind: ground, colour: '#5da049', along: &park '-37,114.3 -15,123', faces: '5,40', depth: 22, top: 2>7 }
  - { name: funfair, kind: ground, colour: '#5da049', outline: '-45,134.8 -23,143.5 -25,164 -58,149', top: 7 }
  - { name: Ferris wheel, kind: scenery, colour: '#eceef0', at: '-44,152', width: 33, depth: 1, bottom: 7, top: 43 }
  - { name: merry-go-round, kind: scenery, colour: '#d8434c', shape: peak, at: '-28,147', width: 9, bottom: 10, top: 13.5 }
  - { name: merry-go-round drum, kind: suites, colour: '#efe3c8', shape: round, at: '-28,147', width: 7, bottom: 7, top: 10 }
  - { name: trees, kind: scenery, colour: '#3f6f3c', at: '-104,104 -76,146 -6,166 24,162 68,148 106,104', width: 26, depth: 10, top: 17 }
  - { name: backstop net, kind: net, colour: '#2a2f33', along: &backstop '-22,-4.6 -13,-12.9 /6~90 13,-12.9 22,-4.6', setback: -0.2, depth: 0.05, top: 11 }
  - { name: backstop wall, kind: fence, colour: '#1c4634', along: '13.2,-12.7 22,-4.6', depth: 3.2, top: 1.4, copies: [flip: x] }
  - { name: field-seat nets, kind: net, colour: '#2a2f33', along: &foul '38,14 47,32 57,47.5 70,64.5 72,70', setback: -0.2, depth: 0.05, bottom: 0.9, top: 4, copies: [flip: x] }
  - { name: foul wall, kind: fence, colour: '#1c4634', along: *foul, setback: -0.25, depth: 0.2, top: 0.9, copies: [flip: x] }
  - { name: dugouts, kind: dugout, colour: '#7c1526', along: '24.6,-6 40,9.5', setback: -3, depth: 3, top: 1.6, copies: [flip: x] }

layouts:
  - { id: baseball, type: baseball }

sources:
  - Field, site and light towers, Wikipedia's 宮城球場
  - Fence and screens for 2026, https://news.mynavi.jp/article/20251126-3720199/
  - Capacity, https://www.sponichi.co.jp/baseball/news/2016/03/19/kiji/K20160319012237400.html
  - Stands and treads, https://toyokeizai.net/articles/-/48005?page=3 and http://toyokeizai.net/articles/-/48560?page=5
  - Third-base upper stand, http://www.sponichi.co.jp/baseball/news/2014/07/29/kiji/K20140729008648340.html
  - A whole ticket, https://xxkirinxx.hatenablog.com/entry/2018/07/25/000000
  - Gates, http://kashikoku.info/kobopark-miyagi-exciting-field-seat
  - The plan is estimated, with no chart
