.table {
  table-layout: fixed;
  overflow-wrap: anywhere;
}

.statusColumn {
  width: 19%;
}

.actionColumn {
  width: 11rem;
}
