# Content for the sample network. Try it with:
#   npm run dev:operator -- publish-content docs/examples/content.yaml --dry-run

stations:
  - id: sakuragaoka
    hasForecourt: true
    facilities:
      - lift
      - escalator
      - kind: ticketOffice
        note: 06:00–22:00
      - kind: other
        note: Tourist information desk
    platforms:
      - platform: 1
        direction: up
        cars: 10
        frontCar: 1
        lift: 4
        escalator: 6
        stairs: [2, 9]
      - platform: 2
        direction: down
        cars: 10
        frontCar: 10
        lift: 4
        stairs: [2, 9]
    floorMaps:
      - level: 1F
        name: Concourse
        image: maps/concourse.png
    busStops:
      - id: sakuragaoka-bus-1
        inForecourt: true
        walkMetres: 40
      - id: sakuragaoka-bus-2
        inForecourt: true
        bay: N2

shops:
  - id: sakuragaoka-florist
    stationId: sakuragaoka
    name: Hana Flowers
    category: retail
    hours: 09:00–20:00, closed Sundays
    floor: 1F
  - id: sakuragaoka-repairs
    remove: true
