# Caltrain's 2023 feed has one line, and uses a route for each kind of train.
# This file joins the routes into that line and turns them into train types.
name: Caltrain

lines:
  - id: peninsula
    name: Caltrain
    code: CT
    colour: '#E31837'
    routes: [L1, L2, L3, L4, L5, L6, B7, Special]
    upDirectionId: 0
    towards:
      up: San Francisco
      down: San Jose / Gilroy

trainTypes:
  - name: Local
    colour: '#546E7A'
    routes: [L1, L2]
  - name: Limited
    shortName: Ltd
    colour: '#B45309'
    routes: [L3, L4, L5, L6]
  - name: Bullet
    colour: '#C62828'
    routes: [B7]

# The feed appends "Caltrain Station" to these names.
stations:
  - { id: san_francisco, name: San Francisco }
  - { id: south_sf, name: South San Francisco }
  - { id: san_bruno, name: San Bruno }
  - { id: santa_clara, name: Santa Clara }
  - { id: tamien, name: Tamien }
  - { id: capitol, name: Capitol }
  - { id: blossom_hill, name: Blossom Hill }
