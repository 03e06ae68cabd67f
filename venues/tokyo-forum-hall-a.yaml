name: 東京国際フォーラム ホールA | Tokyo International Forum Hall A
reading: とうきょうこくさいふぉーらむほーるえー
aliases: [東京国際フォーラム, 国際フォーラム, こくさいふぉーらむ, 東京フォーラム, フォーラムA, 国フォ, Tokyo International Forum]
city: 東京・千代田区 | Chiyoda, Tokyo
kind: concert
dataVersion: 1
fingerprints: [0e46096bd53b]

ticket:
  gate: '{}扉 | Door {}'
  example: 1階 22列 40番
confidence:
  numbering: charted
  heights: estimated
  asOf: 2025-03
  note: >-
    列と番号は全席が公表席数と一致します。高さと2階の張り出しは推定です。
    | Every row and number is known, and they add up to the published count. Heights and the balcony's overhang are estimates.
published: { seats: 5012, layout: end }
# The origin is the middle of the stage's front edge.
axes: { x: right, y: back }
middle: 0,1

levels:
  1f: 1階 | Level 1
  2f: 2階 | Level 2

building:
  rim: -20,-17 20,-17 -20,0 20,0
  wallTop: 25
  wallColour: '#3a3836'
  floorColour: '#4a4745'
  seatColour: '#4c4e54'
  roof: { shape: flat, pattern: panels, eave: 25, apex: 25, colour: '#38383c', lineColour: '#242428' }

# A side section keeps a fixed number at its inner aisle. The right sections mirror the left ones, about a
# number that changes from band to band.
stands:
  - name: 1階 front sides
    level: 1f
    edge: -17.5,-0.75 -8.2,2.05 -2.8,2.52
    back: -22,19.5 -12.7,22.5 -4,23.3
    <<: &front { rows: 1-21, height: 0, rise: 0.06, depth: 0.96, walkway: 1.34, seatWidth: 0.52 }
    firstRow: 5, 1
    last: 12, 27
    seats: 4 8 8 9 10 11 12*11, 6 9*3 10*3 11*3 12*2 13*3 14*3 15*3 # Row 21 includes six wheelchair places.
    align: end
    copies: [{ flip: x, mirror: 68 }]
  - name: 1階 front centre
    level: 1f
    edge: -2.8,2.52 2.8,2.52
    back: -4,23.3 4,23.3
    <<: *front
    first: 28
    seats: 13
    numbers: { 1 2 4: 30-37, 3 5 7 9: 30-38, 6 8 10 12: 29-38, 11 13 15 17: 29-39, 14 16 18 20: 28-39 }

  - name: 1階 middle sides
    level: 1f
    edge: -21.5,20.1 -11,23.4 -4.05,24.02
    back: -23.5,37.4 -14.6,40 -5.1,41
    <<: &middle { rows: 22-38, height: 1.35, rise: 0.15, depth: 0.96, walkway: 1.48, seatWidth: 0.52 }
    last: 15, 32
    seats: 13*6 14 15*6 10*4, 12 11 12 13 12 13 14 13 14 15 14 15 16 15 16 17 16
    align: end
    copies: [{ flip: x, mirror: 83 }]
  - name: 1階 middle centre
    level: 1f
    edge: -4.05,24.02 4.05,24.02
    back: -5.1,41 5.1,41
    <<: *middle
    first: 33
    seats: 18
    numbers: { 22 24 26: 35-48, 23 25: 35-47, 27 29 31 33: 34-48, 28 30 32 34 36: 34-49, 35 37: 33-49 }

  - name: 1階 rear sides
    level: 1f
    edge: -23,37.9 -12.2,41.2 -5.15,41.82
    back: -24.5,48.4 -14.4,51.5 -5.75,52.5
    <<: &rear { rows: 39-49, height: 3.95, rise: 0.2, depth: 0.96, seatWidth: 0.52 }
    lastRow: 49, 48
    last: 16, 30
    seats: 16, 12*2 13*5 14*2 13
    omit: { 48: 30, 49: 1-2 16 }
    align: end
    copies: [{ flip: x, mirror: 80 }]
  - name: 1階 rear centre
    level: 1f
    edge: -5.15,41.82 5.15,41.82
    back: -5.75,52.5 5.75,52.5
    <<: *rear
    lastRow: 47
    walkway: 2
    first: 31
    seats: 19
    numbers: { 40 42 44 46: 31-48 }

  - name: 2階 front sides
    level: 2f
    edge: -22.6,31.5 -12.25,34.85 -4.3,35.54
    back: -26,48.6 -15.7,52 -5.4,53.5
    <<: &balcony { height: 10, rise: 0.42, depth: 0.92, walkway: 0.78, thickness: 1.2, seatWidth: 0.52 }
    last: 16, 37
    omit: { 8-10: 30-37 } # An entrance.
    align: end
    bands:
      - { rows: 1-7, seats: '14*3 15*4, 13 14 15 14 15 14 15' }
      - { rows: 8-12, seats: '13 15 15 16 16, 16*4 17' }
      - { rows: 13-17, seats: '12 12 13 16 16, 16 17 18 17 18' }
    copies: [{ flip: x, mirror: '94, 96' }]
  - name: 2階 front centre
    level: 2f
    edge: -4.3,35.54 4.3,35.54
    back: -5.4,53.5 5.4,53.5
    <<: *balcony
    first: 40
    seats: 19
    numbers: { 1 3: 42-55, 2 4 6: 42-56, 5 7 8 10: 41-56, 9 11 14: 41-57, 12 13 15 17: 40-57 }
    bands: [rows: 1-7, rows: 8-12, rows: 13-17]

  - name: 2階 rear
    level: 2f
    edge: -26,49.3 -17.7,52 -14,52.9 -5.45,53.55 0,53.55
    back: -27.5,58.1 -19.6,60.8 -14.8,61.7 -5.95,62.5 0,62.5
    <<: *balcony
    height: 17.14
    firstRow: 18, 21, 18, 18
    last: 13, 21, 37, 47
    aisleWidth: 1 0.6, 0.6 1, 1, 1 0.7
    align: end
    bands:
      - { rows: 18-22, seats: '10 13*4, 7, 13 14 15 14 15, 9 8 9 8 9' }
      - { rows: 23-26, seats: '10 10 13 13, 7 8*3, 15 14 15 16, 9 10 9 10' }
    copies: [{ flip: x, mirror: 96 }]

solids:
  - { name: proscenium, kind: wall, colour: '#2e2d30', at: '0,-0.7', faces: '0,10', width: 40, depth: 0.5, bottom: 13, top: 25 }
  - { name: glowing side walls, kind: glass, colour: '#f1dfbc', along: '19.6,1 /8 26.6,48', faces: '0,25', bottom: 3.5, top: 23, depth: 0.2, copies: [flip: x] }
  - { name: wall behind 1階, kind: wall, colour: '#4a4643', along: '-25.5,48.6 -14.6,52.2 0,52.8 14.6,52.2 25.5,48.6', top: 15.4 }

layouts:
  - id: end
    type: concertEnd
    stage: { front: '0,0', width: 24, depth: 16.5, deck: 1, truss: 13, proscenium: true, screenWidth: 6.5, extras: false }

anchors:
  - level: 1f
    within: 2
    seats: { r1 n37: '2,3', r1 n46: '6.7,2.6', r5 n59: '11.5,5.3', r21 n55: '11.6,21.5', r21 n67: '18.6,19.3', r22 n48: '3.3,24.5', r22 n80: '18.2,21.6', r38 n66: '13.5,39.1', r38 n77: '19.6,37.1' }
  - { level: 1f, within: 2, seats: { r39 n49: '4.3,42.3', r39 n61: '11.4,41.8', r39 n79: '20,39.3', r47 n49: '4.8,50', r47 n63: '13.1,49.4', r47 n79: '21.7,46.8' } }
  - level: 2f
    within: 2
    seats:
      { r1 n55: '3.5,36', r1 n71: '11.6,35.3', r1 n91: '19.3,32.9', r17 n76: '14.8,51.4', r17 n93: '23.3,48.7', r18 n49: '0.6,54', r18 n92: '22.5,50.9', r26 n75: '15.5,61.1', r26 n95: '25.7,58.2' }

sources:
  - Every row and number, and the plan, LiveWalker's seat chart of 2025-03-10, https://www.livewalker.com/
  - Capacity, depth and rake, https://musicalact-stage.com/kokusai
  - Side screens, https://tokimekidays-yuri.com/concert-2021-tsutsumikyohei/
  - Direction of the numbers, http://www13.plala.or.jp/marystour/090724tokyo.html
